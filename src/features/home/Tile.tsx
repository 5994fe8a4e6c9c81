import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

interface TileProps {
  icon: IconName;
  title: string;
  /** A tile without a subtitle is compact and centred. */
  subtitle?: string;
  onPress: () => void;
}

export function Tile({ icon, title, subtitle, onPress }: TileProps): ReactNode {
  const isCompact = subtitle === undefined;
  return (
    <Card onPress={onPress} style={[layout.fill, isCompact && styles.compact]}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Typography
          variant={isCompact ? 'label' : 'body'}
          weight="medium"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={isCompact && layout.centeredText}
        >
          {title}
        </Typography>
        {!isCompact && (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { alignItems: 'center', paddingHorizontal: spacing.xs },
  text: { maxWidth: '100%' },
});
