import { createRequire } from 'node:module';
import type Sharp from 'sharp';
import * as v from 'valibot';
import { drawCameraScene, LANDSCAPES } from './camera/cameraScene';
import { TRAFFIC_LEVELS } from './camera/traffic';
import { LIGHTS } from './palettes';
import { drawSiteScene, MOTIFS } from './sites/siteScene';

const MAX_CACHED_IMAGE_COUNT = 200;

const lightSegment = v.picklist(LIGHTS);
const fileSegment = v.pipe(v.string(), v.endsWith('.jpg'));

/** The path describes the picture, and the file name seeds its details. */
const imagePathSchema = v.union([
  v.strictTuple([
    v.literal('cameras'),
    v.picklist(LANDSCAPES),
    lightSegment,
    v.picklist(TRAFFIC_LEVELS),
    fileSegment,
  ]),
  v.strictTuple([v.literal('sites'), v.picklist(MOTIFS), lightSegment, fileSegment]),
]);

const imageCache = new Map<string, Promise<Buffer>>();

function drawScene(imagePath: v.InferOutput<typeof imagePathSchema>, capturedAt: string): string {
  if (imagePath[0] === 'sites') {
    const [, motif, light, seed] = imagePath;
    return drawSiteScene({ motif, light, seed });
  }
  const [, landscape, light, traffic, seed] = imagePath;
  return drawCameraScene({ landscape, light, traffic, seed, capturedAt });
}

function convertToJpeg(svg: string): Promise<Buffer> {
  // Loaded on first use: most tests request no image, and Jest does not support `import()`.
  const sharp: typeof Sharp = createRequire(__filename)('sharp');
  return sharp(Buffer.from(svg)).jpeg({ quality: 86, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** Resolves with a JPEG, or with null when `pathSegments` describe no picture. */
export async function renderImage(
  pathSegments: string[],
  capturedAt: string,
): Promise<Buffer | null> {
  const imagePath = v.safeParse(imagePathSchema, pathSegments);
  if (!imagePath.success) return null;

  const cacheKey = [...pathSegments, capturedAt].join('/');
  const cachedImage = imageCache.get(cacheKey);
  if (cachedImage) return cachedImage;

  if (imageCache.size >= MAX_CACHED_IMAGE_COUNT) imageCache.clear();
  const image = convertToJpeg(drawScene(imagePath.output, capturedAt));
  imageCache.set(cacheKey, image);
  return image;
}
