import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { RouteOrigin } from '@/lib/ahead/routeOrigin';
import { measureTimelineItem, type TimelineItem, type TimelineMeasure } from '@/lib/ahead/timeline';
import { CARD_PADDING, MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';
import { TimelineItemBody } from './TimelineItemBody';

/** A shorter distance would read as 0.0. */
const MIN_DISTANCE_KM = 0.05;

function DistanceLabel({ distance, relation }: TimelineMeasure): ReactNode {
  const { t } = useTranslation();
  const { value, unit } = useFormatter().formatDistanceParts(distance.km, distance.isApproximate);
  const isHere = relation === 'inside' || (relation === 'ahead' && distance.km < MIN_DISTANCE_KM);
  const textProps = {
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };
  return (
    <View style={styles.distance}>
      {relation === 'ahead' && !isHere ? (
        <>
          <Typography {...textProps} weight="medium">
            {value}
          </Typography>
          <Typography {...textProps} variant="caption" color="textSecondary">
            {unit}
          </Typography>
        </>
      ) : (
        <Typography
          {...textProps}
          variant="caption"
          weight="medium"
          color={isHere ? 'accentText' : 'textSecondary'}
          style={styles.relation}
        >
          {t(isHere ? 'ahead.inside' : 'ahead.passed')}
        </Typography>
      )}
    </View>
  );
}

/** Returns the action that opens the item's details, or null for an item without any. */
function useOpenAction({ kind, item }: TimelineItem): (() => void) | null {
  const { navigate } = useStackNavigation();
  switch (kind) {
    case 'restriction':
      return () => navigate('Restriction', { id: item.id });
    case 'restArea':
      return () => navigate('RestArea', { id: item.id });
    case 'camera':
      return () => navigate('Camera', { id: item.id });
    case 'tunnel':
      return () => navigate('SafetyTopic', { topic: 'tunnel' });
    case 'chargeStart':
    case 'chargeEnd':
      return () => navigate('Charges');
    default:
      return null;
  }
}

interface TimelineRowProps {
  timelineItem: TimelineItem;
  origin: RouteOrigin;
  isFirst: boolean;
  isLast: boolean;
}

export function TimelineRow({
  timelineItem,
  origin,
  isFirst,
  isLast,
}: TimelineRowProps): ReactNode {
  const openItem = useOpenAction(timelineItem);
  const content = (
    <>
      <DistanceLabel {...measureTimelineItem(timelineItem, origin)} />
      <TimelineItemBody timelineItem={timelineItem} isFirst={isFirst} isLast={isLast} />
    </>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} hasDivider={false}>
      {openItem ? (
        <Touchable onPress={openItem} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    gap: 10,
    paddingLeft: spacing.xs,
    paddingRight: CARD_PADDING,
  },
  distance: { width: 50, alignItems: 'flex-end', paddingTop: spacing.md },
  relation: { marginTop: 10 },
});
