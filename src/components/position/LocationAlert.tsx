import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { useStores } from '@/context/AppContext';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useLocationAccess } from '@/hooks/usePosition';

/** Shown while the app has no precise location access, with the action that restores it. */
export function LocationAlert({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { position } = useStores();
  const externalApps = useExternalApps();
  const access = useLocationAccess();
  if (access === null || access === 'granted') return null;

  const openSettings = t('common.openSettings');
  const actions = {
    undetermined: { label: t('location.allow'), onPress: () => void position.requestAccess() },
    denied: { label: openSettings, onPress: externalApps.openAppSettings },
    approximate: { label: openSettings, onPress: externalApps.openAppSettings },
    disabled: { label: openSettings, onPress: externalApps.openLocationSettings },
  };
  // iOS has no link to its Location Services switch, so the message says where it is.
  const needsInstructions = access === 'disabled' && Platform.OS === 'ios';
  return (
    <InlineAlert
      icon="location-outline"
      title={t(access === 'approximate' ? 'location.approximate' : 'location.off')}
      message={needsInstructions ? `${message} ${t('location.iosInstructions')}` : message}
      action={actions[access]}
    />
  );
}
