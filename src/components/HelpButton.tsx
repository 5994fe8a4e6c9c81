import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { layout } from '@/theme/layout';
import { CARD_PADDING, MAX_BAR_FONT_SCALE, radii } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './ui/Icon';
import { Touchable } from './ui/Touchable';
import { Typography } from './ui/Typography';

export function HelpButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <Touchable
      aria-label={t('help.title')}
      onPress={() => navigation.navigate('Help', undefined, { pop: true })}
      style={layout.centered}
    >
      <View style={styles.pill}>
        <Icon name="call" color="dangerText" size={16} />
        <Typography
          variant="label"
          weight="medium"
          color="dangerText"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('help.shortTitle')}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: CARD_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.dangerBackground,
  },
}));
