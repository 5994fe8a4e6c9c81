import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTranslator } from '@/i18n';
import { resolveLanguage } from '@/i18n/languages';
import { EMERGENCY_NUMBER, PATROL_NUMBER } from '@/lib/contacts/bundledContacts';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';
import type { Services } from '@/services/types';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, SCREEN_GUTTER } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { ScreenFooter } from './ScreenFooter';
import { Button } from './ui/Button';
import { EmptyView } from './ui/EmptyView';

interface CrashFallbackProps {
  services: Services;
  onRestart: () => void;
}

/** Uses no store, cache or navigation, because any of them may be the cause of the error. */
export function CrashFallback({
  services: { dialer, device },
  onRestart,
}: CrashFallbackProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const t = getTranslator(resolveLanguage('system', device.getLanguageCodes()));
  // Both numbers are on their buttons, so a dialer that fails needs no further message.
  const dialNumber = (phoneNumber: string): void =>
    void Promise.allSettled([dialer.dial(phoneNumber)]);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView tabIndex={0} contentContainerStyle={[layout.centered, styles.content]}>
        <EmptyView
          icon="alert-circle-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
        />
        <Button variant="text" icon="refresh" label={t('crash.restart')} onPress={onRestart} />
      </ScrollView>
      <ScreenFooter>
        <Button
          variant="emergency"
          icon="call"
          label={t('help.phonePatrol')}
          detail={formatPhoneNumber(PATROL_NUMBER)}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => dialNumber(PATROL_NUMBER)}
        />
        <Button
          variant="secondaryDanger"
          icon="medkit-outline"
          label={t('help.injuryOrFire')}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => dialNumber(EMERGENCY_NUMBER)}
        />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER },
}));
