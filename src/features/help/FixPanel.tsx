import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { joinParts } from '@/lib/format/text';
import { formatCoordinates } from '@/lib/geo/coordinates';
import type { Position } from '@/lib/position/getPosition';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { layout } from '@/theme/layout';
import { CARD_PADDING, radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const LIVE_AGE_MS = 5 * SECOND_MS;

/** The coordinates with their age and accuracy, to be read aloud. */
export function FixPanel({
  position: { fix, ageMs, isStale, isInaccurate },
}: {
  position: Position;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();

  function getAgeLabel(): string {
    if (ageMs <= LIVE_AGE_MS) return t('age.now');
    if (ageMs < MINUTE_MS) return t('age.seconds', { seconds: Math.floor(ageMs / SECOND_MS) });
    return formatter.formatAge(ageMs);
  }

  return (
    <View style={[layout.wrappingRow, styles.panel]}>
      <View accessible style={styles.cell}>
        <Typography variant="overline" color={isStale ? 'inverseWarning' : 'inverseTextSecondary'}>
          {joinParts([t('position.gps'), getAgeLabel()])}
        </Typography>
        <Typography weight="medium" color="inverseText" selectable>
          {formatCoordinates(fix)}
        </Typography>
      </View>
      {fix.accuracyM !== null && (
        <View accessible style={styles.cell}>
          <Typography variant="overline" color="inverseTextSecondary">
            {t('position.accuracy')}
          </Typography>
          <Typography weight="medium" color={isInaccurate ? 'inverseWarning' : 'inverseText'}>
            {formatter.formatAccuracy(fix.accuracyM)}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurfaceRaised,
  },
  cell: { flexShrink: 1, gap: 2 },
}));
