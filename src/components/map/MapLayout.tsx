import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListHeader } from '@/components/feed/ListHeader';
import { useBottomInset } from '@/components/Screen';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { MapContent } from '@/lib/map/protocol';
import { layout } from '@/theme/layout';
import { radii, SCREEN_GUTTER, SHORT_SCREEN_HEIGHT, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { MapView } from './MapView';

const MAP_HEIGHTS = { short: 128, regular: 204 };

interface MapLayoutProps extends PropsWithChildren {
  content: MapContent;
  onPinPress?: (id: string) => void;
  /** Shown above the map. */
  header?: ReactNode;
  /** Shown between the map and the children. */
  filters?: ReactNode;
  /** Keeps the map short on tall screens too. */
  isCompact?: boolean;
}

/** A map above a scrolling area. Expanding resizes the same map, so it does not load again. */
export function MapLayout({
  content,
  onPinPress,
  header,
  filters,
  isCompact,
  children,
}: MapLayoutProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleExpanded = useCallback(() => setIsExpanded((wasExpanded) => !wasExpanded), []);
  useHardwareBack(useIsFocused() && isExpanded, toggleExpanded);
  const mapHeight =
    MAP_HEIGHTS[isCompact || height / fontScale < SHORT_SCREEN_HEIGHT ? 'short' : 'regular'];

  // The expanded map lies over the other parts. They stay laid out, so the list keeps its position.
  return (
    <View style={layout.fill}>
      <View collapsable={false} aria-hidden={isExpanded}>
        <ListHeader>{header}</ListHeader>
      </View>
      <View
        collapsable={false}
        style={
          isExpanded
            ? [StyleSheet.absoluteFill, styles.expanded, { paddingBottom: bottomInset }]
            : [styles.card, { height: mapHeight }]
        }
      >
        <MapView
          content={content}
          onPinPress={(id) => onPinPress?.(id)}
          isExpanded={isExpanded}
          onToggleExpanded={toggleExpanded}
        />
      </View>
      <View collapsable={false} aria-hidden={isExpanded} style={layout.fill}>
        {filters && <ListHeader>{filters}</ListHeader>}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    marginHorizontal: SCREEN_GUTTER,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  expanded: {
    zIndex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
