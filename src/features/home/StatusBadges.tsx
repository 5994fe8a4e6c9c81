import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { useIsOnline } from '@/hooks/useSystem';
import { joinParts } from '@/lib/format/text';
import type { Position } from '@/lib/position/getPosition';
import { MINUTE_MS } from '@/lib/time';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

function GpsBadge({
  position: { fix, ageMs, isStale, isInaccurate },
}: {
  position: Position;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const detail = isStale
    ? formatter.formatAge(Math.max(ageMs, MINUTE_MS))
    : fix.accuracyM !== null && formatter.formatAccuracy(fix.accuracyM);
  return (
    <View style={styles.badge}>
      <View style={[styles.dot, (isStale || isInaccurate) && styles.warningDot]} />
      <Typography variant="caption" color="inverseText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {joinParts([t('position.gps'), detail], ' ')}
      </Typography>
    </View>
  );
}

/** The offline badge takes the place of the accuracy, but never hides the age of a stale fix. */
export function StatusBadges({ position }: { position: Position | null }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Badge tone="warning" icon="cloud-offline-outline" label={t('feed.offline')} />}
      {position && (isOnline || position.isStale) && <GpsBadge position={position} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurfaceRaised,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSuccess,
  },
  warningDot: { backgroundColor: colors.inverseWarning },
}));
