import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { usePatrolNumbers } from '@/hooks/useContacts';
import { EMERGENCY_NUMBER } from '@/lib/contacts/bundledContacts';
import { formatPhoneNumber } from '@/lib/contacts/formatPhoneNumber';
import type { HelpReport } from '@/lib/help/buildSmsText';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';
import { useHelpCall } from './useHelpCall';
import { useHelpSms } from './useHelpSms';

interface HelpButtonsProps {
  isAbroad: boolean;
  isAccident: boolean;
}

/** The call and SMS buttons. 112 comes first after an accident, and is the only one abroad. */
const HelpButtons = memo(function HelpButtons({
  isAbroad,
  isAccident,
}: HelpButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { phoneNumber } = usePatrolNumbers();
  const callNumber = useHelpCall();
  const { sendSms, isLocating } = useHelpSms();
  const callPatrol = (): void => callNumber(phoneNumber);
  const callEmergency = (): void => callNumber(EMERGENCY_NUMBER);

  const isEmergencyFirst = isAbroad || isAccident;
  const mainProps = {
    variant: 'emergency',
    icon: 'call',
    maxFontScale: MAX_BAR_FONT_SCALE,
  } as const;
  const minorProps = { maxFontScale: MAX_BAR_FONT_SCALE, isCompact: true };
  return (
    <ScreenFooter>
      {isEmergencyFirst ? (
        <Button
          {...mainProps}
          label={t('help.callEmergency')}
          detail={t(isAbroad ? 'help.abroad.callDetail' : 'help.injuryQuestion')}
          onPress={callEmergency}
        />
      ) : (
        <Button
          {...mainProps}
          label={t('help.phonePatrol')}
          detail={formatPhoneNumber(phoneNumber)}
          onPress={callPatrol}
        />
      )}
      {!isAbroad && (
        <View style={styles.row}>
          <Button
            {...minorProps}
            variant="secondary"
            icon="chatbubble-outline"
            label={t(isLocating ? 'position.locating' : 'help.sms.send')}
            isBusy={isLocating}
            onPress={sendSms}
          />
          {isEmergencyFirst ? (
            <Button
              {...minorProps}
              variant="secondary"
              icon="call-outline"
              label={t('help.phonePatrol')}
              onPress={callPatrol}
            />
          ) : (
            <Button
              {...minorProps}
              variant="secondaryDanger"
              icon="medkit-outline"
              label={t('help.injuryOrFire')}
              onPress={callEmergency}
            />
          )}
        </View>
      )}
    </ScreenFooter>
  );
});

export function HelpActions({ report }: { report: HelpReport }): ReactNode {
  return (
    <HelpButtons
      isAbroad={report.location.isAbroad}
      isAccident={report.incidentType === 'accident'}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
});
