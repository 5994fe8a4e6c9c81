import path from 'node:path';
import sharp from 'sharp';
import { lightColors } from '../src/theme/colors';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const HANDSET_SOURCE_PATH = path.join(__dirname, '../node_modules/ionicons/dist/svg/call.svg');
const HANDSET_SIZE_PX = 84;

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** Width of the symbol as a fraction of `sizePx`. */
  symbolScale: number;
  /** Corner radius of the blue tile as a fraction of `sizePx`, or null for no tile. */
  tileRadius: number | null;
}

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, symbolScale: 0.64, tileRadius: 0 },
  // Android launchers may crop an adaptive icon to a circle of 66 of its 108 dp.
  { fileName: 'adaptive-icon.png', sizePx: 1024, symbolScale: 0.41, tileRadius: null },
  { fileName: 'notification-icon.png', sizePx: 96, symbolScale: 0.875, tileRadius: null },
  { fileName: 'splash-icon.png', sizePx: 512, symbolScale: 0.64, tileRadius: 0.24 },
  { fileName: 'logo.png', sizePx: 240, symbolScale: 0.64, tileRadius: 0.24 },
];

function buildBackgroundSvg({ sizePx, tileRadius }: IconSpec): Buffer {
  const tile =
    tileRadius === null
      ? ''
      : `<rect width="100%" height="100%" rx="${tileRadius * sizePx}" fill="${lightColors.primaryFill}"/>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">${tile}</svg>`,
  );
}

async function renderIcon(icon: IconSpec): Promise<void> {
  // An even width keeps the symbol centred on whole pixels.
  const symbolSizePx = 2 * Math.round((icon.sizePx * icon.symbolScale) / 2);
  const symbol = await sharp(path.join(ASSET_DIRECTORY, 'symbol.svg'))
    .resize(symbolSizePx)
    .toBuffer();
  await sharp(buildBackgroundSvg(icon))
    .composite([{ input: symbol }])
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, icon.fileName));
}

/** The help button's handset: Ionicons' `call` in white, at three times its size on screen. */
async function renderHandset(): Promise<void> {
  await sharp(HANDSET_SOURCE_PATH)
    .resize(HANDSET_SIZE_PX)
    .negate({ alpha: false })
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, 'handset.png'));
}

void Promise.all([...ICONS.map(renderIcon), renderHandset()]);
