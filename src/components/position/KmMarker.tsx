import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { useFormatter } from '@/context/LanguageProvider';
import { getKmLabel } from '@/i18n/labels';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';

interface KmMarkerProps {
  km: number;
  isApproximate: boolean;
  variant: 'marker' | 'display';
}

/** The large "about km 41.2" of the navy card. */
export function KmMarker({ km, isApproximate, variant }: KmMarkerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View
      accessible
      role="heading"
      aria-label={getKmLabel(t, formatter, km, isApproximate)}
      style={styles.row}
    >
      {isApproximate && (
        <Typography variant="label" color="inverseTextSecondary">
          {t('road.about')}
        </Typography>
      )}
      <Typography
        variant={variant}
        color="inverseText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {formatter.formatKm(km)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  value: { flexShrink: 1 },
});
