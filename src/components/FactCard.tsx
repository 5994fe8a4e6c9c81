import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { CARD_PADDING, spacing } from '@/theme/tokens';
import { ListCard } from './ui/Card';
import { Typography } from './ui/Typography';

/** A fact whose value is empty is left out. */
export interface Fact {
  label: string;
  value: string | null;
}

export function FactCard({ facts }: { facts: Fact[] }): ReactNode {
  const presentFacts = facts.filter(({ value }) => value);
  if (presentFacts.length === 0) return null;
  return (
    <ListCard>
      {presentFacts.map(({ label, value }) => (
        <View accessible key={label} style={[layout.wrappingRow, styles.row]}>
          <Typography variant="label" color="textSecondary" style={layout.shrink}>
            {label}
          </Typography>
          <Typography variant="label" weight="medium" style={layout.shrink}>
            {value}
          </Typography>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
});
