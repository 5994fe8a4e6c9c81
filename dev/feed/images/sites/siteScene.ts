import { PALETTES, type Light } from '../palettes';
import { createRandom } from '../random';
import { drawDocument } from '../svg';
import { drawCastle, drawPalace, drawRuin } from './castles';
import { drawAviationMuseum, drawGallery, drawMemorial, drawVillage } from './museums';
import { drawCave, drawGeyser, drawGorge, drawLake, drawRocks } from './nature';
import { drawSpa, drawWaterPark } from './spas';
import { drawTown } from './town';

const DRAW_FUNCTIONS = {
  castle: drawCastle,
  palace: drawPalace,
  ruin: drawRuin,
  rocks: drawRocks,
  gorge: drawGorge,
  lake: drawLake,
  cave: drawCave,
  geyser: drawGeyser,
  spa: drawSpa,
  'water-park': drawWaterPark,
  gallery: drawGallery,
  memorial: drawMemorial,
  village: drawVillage,
  aviation: drawAviationMuseum,
  town: drawTown,
};

type Motif = keyof typeof DRAW_FUNCTIONS;
export const MOTIFS = Object.keys(DRAW_FUNCTIONS) as Motif[];

interface SiteSceneOptions {
  motif: Motif;
  light: Light;
  seed: string;
}

export function drawSiteScene({ motif, light, seed }: SiteSceneOptions): string {
  return drawDocument(
    DRAW_FUNCTIONS[motif]({ palette: PALETTES[light], random: createRandom(seed) }),
  );
}
