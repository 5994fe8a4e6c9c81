export function getFont(sizePx: number): string {
  return `500 ${sizePx}px Inter, sans-serif`;
}

/** A canvas does not wait for a font, so both subsets must be loaded before the first frame. */
export async function loadFont(): Promise<void> {
  await document.fonts.load(getFont(12), 'aŽ');
}

const measuringContext = document.createElement('canvas').getContext('2d')!;

export function measureTextWidth(text: string, sizePx: number): number {
  measuringContext.font = getFont(sizePx);
  return measuringContext.measureText(text).width;
}
