import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Card } from './Card';

const CARD_KEYS = ['first', 'second', 'third'];

/** The outline of a list while it loads. */
export function Skeleton({ hasImages }: { hasImages?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.wideStack}>
      {CARD_KEYS.map((key) => (
        <Card key={key}>
          {hasImages && <View style={[styles.block, styles.image]} />}
          <View style={layout.wideRow}>
            {!hasImages && <View style={[styles.block, styles.tile]} />}
            <View style={[layout.fill, layout.stack]}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.line]} />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  image: { height: 120, marginBottom: spacing.xs },
  tile: { width: sizes.iconTile, height: sizes.iconTile, marginVertical: spacing.sm },
  title: { width: '55%', height: spacing.lg },
  line: { width: '85%', height: spacing.md },
}));
