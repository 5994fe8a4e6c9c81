import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout } from '@/theme/layout';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { DevApp } from '../DevApp';
import { ControlPanel } from '../panel/ControlPanel';
import { PanelDrawer } from '../panel/PanelDrawer';
import type { Preview } from './createPreview';
import { SystemPopup } from './SystemPopup';

const MIN_WIDE_WINDOW_WIDTH = 860;
const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 8;

function PreviewLayout({ preview }: { preview: Preview }): ReactNode {
  const { services, isPanelHidden } = preview;
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const panel = !isPanelHidden && <ControlPanel push={services.push} />;
  return (
    <View style={[layout.fill, isWide && styles.page]}>
      <View style={isWide ? styles.phone : layout.fill}>
        <DevApp services={services} />
        <SystemPopup {...preview} />
      </View>
      {panel &&
        (isWide ? <View style={styles.panel}>{panel}</View> : <PanelDrawer>{panel}</PanelDrawer>)}
    </View>
  );
}

/** In a wide window, the app at phone size with the control panel beside it. */
export function PreviewRoot({ preview }: { preview: Preview }): ReactNode {
  return (
    <ThemeProvider>
      <PreviewLayout preview={preview} />
    </ThemeProvider>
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
