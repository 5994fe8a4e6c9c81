import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { layout } from '@/theme/layout';
import {
  MAX_BAR_FONT_SCALE,
  radii,
  SCREEN_GUTTER,
  SHORT_SCREEN_HEIGHT,
  spacing,
} from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import logo from '../../../assets/logo.png';

const POINTS = [
  { key: 'driving', icon: 'hand-left-outline' },
  { key: 'location', icon: 'location-outline' },
  { key: 'data', icon: 'cellular-outline' },
] as const;

export function SafetyNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView tabIndex={0} bounces={false}>
        <View style={[styles.header, !isShortScreen && styles.tallHeader]}>
          <Image
            aria-hidden
            alt=""
            source={logo}
            style={isShortScreen ? styles.smallLogo : styles.logo}
          />
          <Typography
            role="heading"
            variant="display"
            color="inverseText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('app.name')}
          </Typography>
          <Typography color="inverseTextSecondary">{t('app.tagline')}</Typography>
        </View>
        <View style={styles.points}>
          {POINTS.map(({ key, icon }) => (
            <View accessible key={key} style={layout.columns}>
              <IconTile icon={icon} />
              <View style={layout.fill}>
                <Typography weight="medium">{t(`notice.${key}.title`)}</Typography>
                <Typography variant="label" color="textSecondary">
                  {t(`notice.${key}.message`)}
                </Typography>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBar: { backgroundColor: colors.inverseSurface },
  header: {
    gap: spacing.sm,
    padding: SCREEN_GUTTER,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.inverseSurface,
  },
  tallHeader: { paddingTop: 48, paddingBottom: spacing.xxxl },
  logo: { width: 64, height: 64, marginBottom: spacing.md },
  smallLogo: { width: 44, height: 44 },
  points: { gap: spacing.xl, padding: SCREEN_GUTTER, paddingTop: spacing.xxl },
}));
