import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

interface HelpCardProps extends PropsWithChildren {
  appName: string;
  badges?: ReactNode;
  helpButton: ReactNode;
}

/** The layout of Home's navy card. `children` describe the position. */
export function HelpCard({ appName, badges, helpButton, children }: HelpCardProps): ReactNode {
  return (
    <Card variant="hero" style={layout.wideStack}>
      <View style={[layout.wrappingRow, styles.header]}>
        <Typography
          role="heading"
          weight="medium"
          color="inverseTextSecondary"
          style={styles.appName}
        >
          {appName}
        </Typography>
        {badges}
      </View>
      <View style={layout.wideRow}>
        <View style={[layout.fill, layout.tightStack]}>{children}</View>
        {helpButton}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 28, rowGap: spacing.xs },
  appName: { flexGrow: 1, flexShrink: 1 },
});
