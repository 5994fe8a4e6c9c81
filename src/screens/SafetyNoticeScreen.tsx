import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { useStores } from '@/context/AppContext';
import { SafetyNotice } from '@/features/onboarding/SafetyNotice';
import { useExternalApps } from '@/hooks/useExternalApps';
import { PATROL_NUMBER } from '@/lib/contacts/bundledContacts';
import { layout } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

export function SafetyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { records, position } = useStores();
  const { dialNumber } = useExternalApps();

  function acceptNotice(): void {
    // The system prompt opens over Home, so a prompt that never answers cannot block Call for help.
    void position.requestAccess();
    records.updateSettings({ safetyAccepted: true });
  }

  return (
    <View style={layout.fill}>
      <StatusBar style="light" />
      <SafetyNotice />
      <View style={[layout.gutter, styles.actions, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Button
          label={t('notice.accept')}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={acceptNotice}
        />
        <Button
          variant="textDanger"
          icon="call-outline"
          label={t('notice.callPatrol')}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => dialNumber(PATROL_NUMBER)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, paddingTop: spacing.sm } });
