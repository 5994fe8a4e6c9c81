import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastMessage } from '@/context/stores/overlayStore';
import { usePresence } from '@/hooks/usePresence';
import { SECOND_MS } from '@/lib/time';
import { layout } from '@/theme/layout';
import { radii, SCREEN_GUTTER, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 5 * SECOND_MS;

/** Sits at the top and lets touches through, so it never blocks a call button. */
export function Toast({
  toast,
  onHide,
}: {
  toast: ToastMessage | null;
  onHide: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shownValue, progress } = usePresence(toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(t(toast.textKey, { replace: toast.values }));
    const timer = setTimeout(onHide, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onHide, t]);

  if (!shownValue) return null;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-spacing.lg, 0] });
  return (
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        { top: insets.top + 6, opacity: progress, transform: [{ translateY }] },
      ]}
    >
      <Icon name="information-circle-outline" color="warningText" />
      <Typography variant="label" weight="medium" color="warningText" style={layout.shrink}>
        {t(shownValue.textKey, { replace: shownValue.values })}
      </Typography>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    // The Help button at the right of the top bar stays visible.
    right: 128,
    pointerEvents: 'none',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.warningText,
    backgroundColor: colors.warningBackground,
  },
}));
