import { chargedRanges } from '@/generated/chargedRanges';
import type { ChargedSection, ChargeType, VehicleClass } from '@/lib/feed/types';
import type { Polyline } from '@/lib/geo/coordinates';
import { findNearestExit } from '@/lib/road/exits';
import { locateByCoordinates, locateFeedItem } from '@/lib/road/locateFeedItem';
import { compareRoads } from '@/lib/road/network';
import { getRoadPolylines } from '@/lib/road/roadPoints';
import { isInSpan, mergeSpans } from '@/lib/road/spans';
import type { RoadExit, RoadLocation, RoadSpan } from '@/lib/road/types';

const MAX_BOUNDARY_EXIT_DISTANCE_KM = 1;

const CLASS_BY_CHARGE_TYPE: Record<ChargeType, VehicleClass> = {
  vignette: 'light',
  e_toll: 'heavy',
};

export interface ChargedSpan extends RoadSpan {
  chargeType: ChargeType;
}

/** The unofficial list that applies until the feed supplies one. Its lines come from RoadKm. */
export const BUNDLED_CHARGED_SECTIONS: ChargedSection[] = chargedRanges.map((range, index) => ({
  ...range,
  // The table's km values are estimates, so they are shown to 100 m.
  kmFrom: Number(range.kmFrom.toFixed(1)),
  kmTo: Number(range.kmTo.toFixed(1)),
  id: `bundled-${index}`,
  vehicleClasses: [CLASS_BY_CHARGE_TYPE[range.chargeType]],
  polyline: [],
}));

/** A section that names neither known class applies to the class that its charge type is for. */
function appliesToClass(section: ChargedSection, vehicleClass: VehicleClass): boolean {
  const hasKnownClass = Object.values(CLASS_BY_CHARGE_TYPE).some((knownClass) =>
    section.vehicleClasses.includes(knownClass),
  );
  return hasKnownClass
    ? section.vehicleClasses.includes(vehicleClass)
    : CLASS_BY_CHARGE_TYPE[section.chargeType] === vehicleClass;
}

export function listChargedSections(
  sections: ChargedSection[],
  vehicleClass: VehicleClass,
): ChargedSection[] {
  return sections
    .filter((section) => appliesToClass(section, vehicleClass))
    .sort((first, second) => compareRoads(first.road, second.road) || first.kmFrom - second.kmFrom);
}

/** The span between the ends of the section's polyline, which may run either way. */
function locatePolyline({ road, polyline }: ChargedSection): RoadSpan | null {
  if (polyline.length < 2) return null;
  const [first, last] = [polyline[0]!, polyline.at(-1)!].map(([lat, lon]) =>
    locateByCoordinates({ road, lat, lon }),
  );
  if (!first || !last) return null;
  return first.chainage <= last.chainage
    ? { start: first, end: last }
    : { start: last, end: first };
}

/** Locates a section by its km, or by its polyline where an end has no km markers. */
export function locateChargedSection(section: ChargedSection): RoadSpan | null {
  const span = locatePolyline(section);
  if (span && (span.start.km === null || span.end.km === null)) return span;
  const { road, kmFrom, kmTo, polyline } = section;
  const [lat, lon] = polyline[0] ?? [];
  return locateFeedItem({ road, kmFrom, kmTo, lat, lon });
}

/** An exit close enough to stand for the end of a charge. */
export function findBoundaryExit(location: RoadLocation): RoadExit | null {
  return findNearestExit(location, MAX_BOUNDARY_EXIT_DISTANCE_KM);
}

export function getChargedPolylines(section: ChargedSection): Polyline[] {
  if (section.polyline.length > 1) return [section.polyline];
  const span = locateChargedSection(section);
  return span ? getRoadPolylines(section.road, span.start.chainage, span.end.chainage) : [];
}

/** The charged parts of one road, with adjoining sections of the same charge type merged. */
export function getChargedSpans(
  sections: ChargedSection[],
  road: string,
  vehicleClass: VehicleClass,
): ChargedSpan[] {
  const roadSections = sections.filter(
    (section) => section.road === road && appliesToClass(section, vehicleClass),
  );
  const chargeTypes = [...new Set(roadSections.map((section) => section.chargeType))];
  return chargeTypes.flatMap((chargeType) => {
    const spans = roadSections
      .filter((section) => section.chargeType === chargeType)
      .flatMap((section) => locateChargedSection(section) ?? []);
    return mergeSpans(spans).map((span) => ({ ...span, chargeType }));
  });
}

export function findChargeAt(spans: ChargedSpan[], location: RoadLocation): ChargedSpan | null {
  return spans.find((span) => isInSpan(location, span)) ?? null;
}
