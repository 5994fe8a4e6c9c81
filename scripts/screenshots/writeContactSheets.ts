import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { ViewportSize } from '@playwright/test';
import sharp, { type OverlayOptions } from 'sharp';

const COLUMN_COUNT = 4;
const SHOTS_PER_SHEET = 8;
const GAP = 16;
const LABEL_HEIGHT = 26;

async function writeContactSheet(
  shotPaths: string[],
  { width, height }: ViewportSize,
  outputPath: string,
): Promise<void> {
  const cellWidth = width + GAP;
  const cellHeight = LABEL_HEIGHT + height + GAP;
  const layers: OverlayOptions[] = [];
  for (const [index, shotPath] of shotPaths.entries()) {
    const left = GAP + (index % COLUMN_COUNT) * cellWidth;
    const top = GAP + Math.floor(index / COLUMN_COUNT) * cellHeight;
    const text = path.basename(shotPath, '.png');
    layers.push(
      { input: { text: { text, font: 'sans 16', rgba: true } }, left, top },
      { input: await sharp(shotPath).resize(width).toBuffer(), left, top: top + LABEL_HEIGHT },
    );
  }
  await sharp({
    create: {
      width: GAP + COLUMN_COUNT * cellWidth,
      height: GAP + Math.ceil(shotPaths.length / COLUMN_COUNT) * cellHeight,
      channels: 3,
      background: '#B9C3D6',
    },
  })
    .composite(layers)
    .toFile(outputPath);
}

/** Replaces `<shotDirectory>/sheets/` with labelled sheets of all screenshots in `shotDirectory`. */
export async function writeContactSheets(
  shotDirectory: string,
  viewport: ViewportSize,
): Promise<void> {
  const sheetDirectory = path.join(shotDirectory, 'sheets');
  await rm(sheetDirectory, { recursive: true, force: true });
  const shotPaths = (await readdir(shotDirectory))
    .filter((fileName) => fileName.endsWith('.png'))
    .map((fileName) => path.basename(fileName, '.png'))
    .sort()
    .map((name) => path.join(shotDirectory, `${name}.png`));
  await mkdir(sheetDirectory);

  for (let index = 0; index * SHOTS_PER_SHEET < shotPaths.length; index++) {
    await writeContactSheet(
      shotPaths.slice(index * SHOTS_PER_SHEET, (index + 1) * SHOTS_PER_SHEET),
      viewport,
      path.join(sheetDirectory, `${String(index + 1).padStart(2, '0')}.png`),
    );
  }
}
