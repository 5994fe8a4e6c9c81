import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import { RESTRICTION_ICONS, SEVERITY_TONES } from '@/features/traffic/restrictionAppearance';
import type { Formatter } from '@/i18n/createFormatter';
import { getLocationKmLabel } from '@/i18n/labels';
import type { TimelineItem } from '@/lib/ahead/timeline';
import { joinParts } from '@/lib/format/text';
import { findNearestExit } from '@/lib/road/exits';
import type { Tone } from '@/theme/colors';

export interface TimelineItemView {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string | null;
}

export function describeTimelineItem(
  t: TFunction,
  formatter: Formatter,
  timelineItem: TimelineItem,
): TimelineItemView {
  const { kind, item, near, far } = timelineItem;
  const kmLabel = getLocationKmLabel(t, formatter, near);
  switch (kind) {
    case 'restriction':
      return {
        icon: RESTRICTION_ICONS[item.type],
        tone: SEVERITY_TONES[item.severity],
        title: t(`restrictionType.${item.type}`),
        subtitle: joinParts([t(`severity.${item.severity}`), item.description]),
      };
    case 'restArea':
      return {
        icon: 'cafe-outline',
        tone: 'accent',
        title: t('ahead.restArea', { name: item.name }),
        subtitle: joinParts([formatter.formatKm(item.km), item.open24h && t('restAreas.open24h')]),
      };
    case 'camera':
      return {
        icon: 'cctv',
        tone: 'accent',
        title: t('ahead.camera', { name: item.name }),
        subtitle: null,
      };
    case 'exit':
      return {
        icon: 'milestone',
        tone: 'neutral',
        title: t('ahead.exit', { name: joinParts([item.number, item.name], ' ') }),
        subtitle: kmLabel,
      };
    case 'tunnel':
      return {
        icon: 'mountain',
        tone: 'neutral',
        title: t('road.tunnel', { name: item.name }),
        subtitle: t('ahead.length', {
          distance: formatter.formatDistance(far.chainage - near.chainage),
        }),
      };
    case 'chargeStart':
    case 'chargeEnd':
      return {
        icon: 'ticket-outline',
        tone: 'neutral',
        title: t(`ahead.${kind}.${item}`),
        subtitle: t('ahead.followSigns'),
      };
    case 'gap': {
      const exit = findNearestExit(item);
      const distance = formatter.formatDistance(item.chainage - near.chainage, true);
      return {
        icon: 'route-off',
        tone: 'warning',
        title: t('ahead.gap'),
        subtitle: joinParts([t('ahead.resumes', { distance }), exit?.name]),
      };
    }
    case 'roadEnd':
      return {
        icon: 'flag-outline',
        tone: 'neutral',
        title: t('ahead.roadEnd', { road: near.road }),
        subtitle: kmLabel,
      };
  }
}
