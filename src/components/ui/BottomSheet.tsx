import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Sheet } from '@/context/stores/overlayStore';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { usePresence } from '@/hooks/usePresence';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, radii, SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Button } from './Button';
import { ListCard } from './Card';
import { IconButton } from './IconButton';
import { OptionItem } from './OptionItem';
import { Typography } from './Typography';

const SLIDE_DISTANCE = 320;

interface BottomSheetProps {
  sheet: Sheet | null;
  onClose: () => void;
}

/**
 * Drawn in the app's own view tree. A native modal would cover the passenger overlay, and iOS cannot
 * present the SMS composer while one is closing.
 */
export function BottomSheet({ sheet, onClose }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shownValue, progress } = usePresence(sheet);
  useHardwareBack(sheet !== null, onClose);
  useAnnouncement(sheet?.title);
  useEffect(() => {
    if (sheet) Keyboard.dismiss();
  }, [sheet]);

  if (!shownValue) return null;
  const { title, message, content, options, actions } = shownValue;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const selectAction = (callback?: () => void): void => {
    onClose();
    callback?.();
  };

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        {
          opacity: progress,
          paddingTop: insets.top + spacing.xxxl,
          pointerEvents: sheet ? 'auto' : 'none',
        },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <Typography
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={layout.fill}
          >
            {title}
          </Typography>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView key={title} contentContainerStyle={styles.body}>
          {message && <Typography color="textSecondary">{message}</Typography>}
          {content}
          {options && (
            <ListCard>
              {options.map((option, index) => (
                <OptionItem
                  key={index}
                  {...option}
                  onSelect={() => selectAction(option.onSelect)}
                />
              ))}
            </ListCard>
          )}
          {actions?.map(({ label, variant, onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => selectAction(onPress)}
            />
          ))}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: SCREEN_GUTTER,
  },
  body: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SCREEN_GUTTER },
}));
