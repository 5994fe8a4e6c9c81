import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { RoadShield } from '@/components/ui/RoadShield';
import { useFormatter } from '@/context/LanguageProvider';
import { findBoundaryExit, locateChargedSection } from '@/lib/charges/chargedSpans';
import { VEHICLE_CLASSES, type ChargedSection } from '@/lib/feed/types';
import { joinParts } from '@/lib/format/text';
import { includesValue } from '@/lib/includesValue';
import type { RoadLocation } from '@/lib/road/types';

export const ChargedSectionItem = memo(function ChargedSectionItem({
  section,
}: {
  section: ChargedSection;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const span = locateChargedSection(section);
  const kmRange = formatter.formatKmRange(section.kmFrom, section.kmTo);

  function getEndName(location: RoadLocation): string | null {
    const exitName = findBoundaryExit(location)?.name;
    return exitName ?? (location.km === null ? null : formatter.formatKm(location.km));
  }
  const ends = span ? [span.start, span.end] : [];
  const endNames = ends.some(findBoundaryExit)
    ? joinParts([...new Set(ends.map(getEndName))], ' – ')
    : '';
  const classNames = section.vehicleClasses
    .map((name) =>
      includesValue(VEHICLE_CLASSES, name) ? t(`charges.vehicleClass.${name}`) : name,
    )
    .join(', ');

  return (
    <ListItem
      leading={<RoadShield road={section.road} />}
      title={endNames || kmRange}
      subtitle={joinParts([
        endNames && kmRange,
        t(`charges.type.${section.chargeType}`),
        classNames,
      ])}
    />
  );
});
