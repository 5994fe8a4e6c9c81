import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, radii, SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

interface PassengerOverlayProps {
  onConfirm: () => void;
  onCallForHelp: () => void;
}

function ignoreBackPress(): void {}

export function PassengerOverlay({ onConfirm, onCallForHelp }: PassengerOverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(true, ignoreBackPress);
  useAnnouncement(t('passenger.title'));
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={t('passenger.title')}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <StatusBar style="light" />
      <ScrollView tabIndex={0} contentContainerStyle={[layout.centered, styles.content]}>
        <View style={[layout.centered, styles.iconCircle]}>
          <Icon name="speedometer-outline" color="inverseTextSecondary" size={48} />
        </View>
        <Typography
          role="heading"
          variant="display"
          color="inverseText"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={layout.centeredText}
        >
          {t('passenger.title')}
        </Typography>
        <Typography color="inverseTextSecondary" style={layout.centeredText}>
          {t('passenger.message')}
        </Typography>
      </ScrollView>
      <Button
        label={t('passenger.confirm')}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={onConfirm}
      />
      <Button
        variant="inverse"
        icon="call"
        label={t('help.title')}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={onCallForHelp}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { gap: 10, paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.inverseSurface },
  content: { flexGrow: 1, gap: spacing.md },
  iconCircle: {
    width: 96,
    height: 96,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurfaceRaised,
  },
}));
