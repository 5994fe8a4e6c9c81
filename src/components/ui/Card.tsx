import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** `flush` has no padding, for images and rows. `hero` is the navy card. */
  variant?: 'padded' | 'flush' | 'hero';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'padded', onPress, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [variant !== 'hero' && styles.bordered, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="flush">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
}

/** One row of a card that a virtualised list draws row by row. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  children,
}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {hasDivider && !isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bordered: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  padded: { padding: CARD_PADDING, gap: spacing.sm },
  flush: { overflow: 'hidden' },
  hero: { backgroundColor: colors.inverseSurface, borderRadius: radii.hero, padding: spacing.xl },
  divider: { height: 1, marginHorizontal: CARD_PADDING, backgroundColor: colors.border },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
