import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

/** A tab in the screen's right gutter that opens `children` full screen. */
export function PanelDrawer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the control panel"
        onPress={() => setIsOpen(true)}
        style={[layout.centered, styles.tab]}
      >
        <Icon name="options-outline" color="inverseText" size={14} />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.drawer}>
            {children}
            <View style={styles.footer}>
              <Button label="Close the control panel" onPress={() => setIsOpen(false)} />
            </View>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 20,
    height: 64,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.neutralFill,
  },
  drawer: { flex: 1, backgroundColor: colors.background },
  footer: { padding: spacing.md },
}));
