import {
  containsBox,
  createBox,
  intersectsBox,
  isWithinDistance,
  type Box,
  type Point,
} from './geometry';

/** All values are in screen pixels. */
export interface LabelCandidate {
  anchor: Point;
  /** The symbol on the anchor, such as a town's dot or a shield. */
  symbolSize: Point | null;
  /** The text beside the anchor. */
  textSize: Point | null;
  /** The label keeps its text when a marker covers its symbol. */
  isSymbolOptional: boolean;
  /** Labels with the same key stay `MIN_REPEAT_DISTANCE_PX` apart. */
  repeatKey: string;
}

export interface LabelPlacement<Candidate> {
  candidate: Candidate;
  hasSymbol: boolean;
  /** From the anchor to the centre of the text. */
  textOffset: Point;
}

export interface LabelSurface {
  viewport: Box;
  markerBoxes: Box[];
  /** The areas under the app's buttons and attribution. */
  controlBoxes: Box[];
  countRoadPoints: (box: Box) => number;
}

const MIN_REPEAT_DISTANCE_PX = 150;
const ZERO_OFFSET: Point = [0, 0];
const LABEL_GAP_PX = 5;
const TEXT_GAP_PX = 3;
/** Extra distances at which the text is tried, so that it clears a marker on its anchor. */
const TEXT_DISTANCES_PX = [0, 8, 16];
/** In order of preference: right, left, above, below, then the diagonals. */
const TEXT_DIRECTIONS: Point[] = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
];

function getTextOffsets(symbolSize: Point, textSize: Point, distance: number): Point[] {
  return TEXT_DIRECTIONS.map(([directionX, directionY]) => {
    const gap = directionX && directionY ? distance * Math.SQRT1_2 : distance + TEXT_GAP_PX;
    return [
      directionX * ((symbolSize[0] + textSize[0]) / 2 + gap),
      directionY * ((symbolSize[1] + textSize[1]) / 2 + gap),
    ];
  });
}

/**
 * Places `candidates` greedily, in order. A label overlaps no other label, marker, control or edge
 * of the viewport, and its text takes the side with the fewest road points.
 */
export function placeLabels<Candidate extends LabelCandidate>(
  candidates: Candidate[],
  { viewport, markerBoxes, controlBoxes, countRoadPoints }: LabelSurface,
): LabelPlacement<Candidate>[] {
  const placements: LabelPlacement<Candidate>[] = [];
  const labelBoxes: Box[] = [];

  const isUnderMarker = (box: Box): boolean =>
    markerBoxes.some((markerBox) => intersectsBox(box, markerBox));

  const isBlocked = (box: Box): boolean =>
    (intersectsBox(box, viewport, LABEL_GAP_PX) && !containsBox(viewport, box)) ||
    controlBoxes.some((controlBox) => intersectsBox(box, controlBox)) ||
    labelBoxes.some((labelBox) => intersectsBox(box, labelBox, LABEL_GAP_PX));

  const isRepeated = ({ repeatKey, anchor }: Candidate): boolean =>
    placements.some(
      ({ candidate }) =>
        candidate.repeatKey === repeatKey &&
        isWithinDistance(candidate.anchor, anchor, MIN_REPEAT_DISTANCE_PX),
    );

  function findTextSlot(
    symbolBox: Box,
    { anchor, symbolSize }: Candidate,
    textSize: Point,
  ): { offset: Point; box: Box } | undefined {
    const isVisible = intersectsBox(symbolBox, viewport);
    for (const distance of isUnderMarker(symbolBox) ? TEXT_DISTANCES_PX : [0]) {
      const [slot] = (symbolSize ? getTextOffsets(symbolSize, textSize, distance) : [ZERO_OFFSET])
        .map((offset) => ({
          offset,
          box: createBox([anchor[0] + offset[0], anchor[1] + offset[1]], ...textSize),
        }))
        .filter(({ box }) => intersectsBox(box, viewport) === isVisible)
        .filter(({ box }) => !isBlocked(box) && !isUnderMarker(box))
        .map((freeSlot) => ({ ...freeSlot, roadPointCount: countRoadPoints(freeSlot.box) }))
        .sort((first, second) => first.roadPointCount - second.roadPointCount);
      if (slot) return slot;
    }
    return undefined;
  }

  for (const candidate of candidates) {
    const { anchor, symbolSize, textSize, isSymbolOptional } = candidate;
    const symbolBox = createBox(anchor, ...(symbolSize ?? ZERO_OFFSET));
    if (isBlocked(symbolBox) || isRepeated(candidate)) continue;
    const hasSymbol = !isUnderMarker(symbolBox);
    if (!hasSymbol && !isSymbolOptional) continue;
    const textSlot = textSize && findTextSlot(symbolBox, candidate, textSize);
    if (textSize && !textSlot) continue;

    labelBoxes.push(symbolBox, ...(textSlot ? [textSlot.box] : []));
    placements.push({ candidate, hasSymbol, textOffset: textSlot?.offset ?? ZERO_OFFSET });
  }
  return placements;
}
