import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import type { FakePush } from '../fakes/fakePush';
import { ControlPanel } from '../panel/ControlPanel';
import { PanelDrawer } from '../panel/PanelDrawer';

const MIN_WIDE_WINDOW_WIDTH = 860;
const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 8;

/** In a wide window, `children` at phone size with the control panel beside them. */
export function PreviewLayout({
  push,
  children,
}: PropsWithChildren<{ push: FakePush }>): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const panel = <ControlPanel push={push} />;
  return (
    <View style={[layout.fill, isWide && styles.page]}>
      <View style={isWide ? styles.phone : layout.fill}>{children}</View>
      {isWide ? <View style={styles.panel}>{panel}</View> : <PanelDrawer>{panel}</PanelDrawer>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const frame = {
    height: '100%',
    maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    overflow: 'hidden',
  } as const;
  return {
    page: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxxl,
      padding: spacing.lg,
      backgroundColor: colors.border,
    },
    phone: {
      ...frame,
      width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
      borderRadius: 28,
      borderWidth: BEZEL_WIDTH,
      borderColor: colors.inverseSurface,
    },
    panel: {
      ...frame,
      flex: 1,
      maxWidth: 640,
      borderRadius: radii.hero,
      backgroundColor: colors.background,
    },
  };
});
