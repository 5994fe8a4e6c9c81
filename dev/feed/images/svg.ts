export const WIDTH = 960;
export const HEIGHT = 540;

export type Point = [x: number, y: number];

export function drawDocument(elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${elements.join('')}</svg>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawPolygon(points: Point[], fill: string): string {
  return `<polygon points="${points.join(' ')}" fill="${fill}"/>`;
}

export function drawPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** A rectangle with a semicircular top, centred on `x` and standing on `baseY`. */
export function drawArch(
  x: number,
  baseY: number,
  width: number,
  height: number,
  fill: string,
): string {
  const radius = width / 2;
  return drawPath(
    `M${x - radius},${baseY} v${radius - height} a${radius},${radius} 0 0 1 ${width},0 V${baseY}Z`,
    fill,
  );
}

/** Draws `elements` with their origin at (`x`, `y`). */
export function drawGroup(x: number, y: number, scale: number, elements: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${elements.join('')}</g>`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** A full-width band with a vertical gradient. */
export function drawGradient(
  topY: number,
  bottomY: number,
  topColor: string,
  bottomColor: string,
): string {
  const id = `gradient${topColor}${bottomColor}`.replaceAll('#', '-');
  const stops = `<stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>`;
  const band = drawRect(0, topY, WIDTH, bottomY - topY, `url(#${id})`);
  return `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>${band}`;
}

/** A circle of `color` that fades out towards its edge. */
export function drawGlow(x: number, y: number, radius: number, color: string): string {
  const id = `glow-${color.slice(1)}`;
  const stops = `<stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>`;
  return `<radialGradient id="${id}">${stops}</radialGradient>${drawEllipse(x, y, radius, radius, `url(#${id})`)}`;
}

/** Both colours are `#rrggbb`. A `ratio` of 0 gives the first and 1 the second. */
export function mixColors(firstColor: string, secondColor: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const first = parseInt(firstColor.slice(offset, offset + 2), 16);
    const second = parseInt(secondColor.slice(offset, offset + 2), 16);
    return Math.round(first + (second - first) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function shadeColor(color: string, ratio = 0.2): string {
  return mixColors(color, '#1f2547', ratio);
}
