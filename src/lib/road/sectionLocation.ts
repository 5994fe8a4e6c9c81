import type { RoadLocation, RoadSection } from './types';

/** `sectionKm` is a value between the section's `kmFrom` and `kmTo`. */
export function getSectionLocation(section: RoadSection, sectionKm: number): RoadLocation {
  return {
    sectionId: section.id,
    road: section.road,
    chainage: section.chainageOffset + sectionKm,
    km: section.kmQuality === 'unknown' ? null : sectionKm,
  };
}

export function getSectionStart(section: RoadSection): RoadLocation {
  return getSectionLocation(section, section.kmFrom);
}

export function getSectionEnd(section: RoadSection): RoadLocation {
  return getSectionLocation(section, section.kmTo);
}
