import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, SCREEN_GUTTER, spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** A longer title takes the next smaller size, so that its words fit beside the Help button. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface TopBarProps {
  title: string;
  subtitle?: string | null;
  onBack?: () => void;
  action?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, action }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          color="textPrimary"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={layout.fill}>
        <Typography
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.xs,
  },
  // The chevron aligns with the gutter, and its target extends into it.
  back: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
});
