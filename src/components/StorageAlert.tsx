import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { InlineAlert } from './ui/InlineAlert';

/** Explains an unresolved fault of the user records' storage. */
export function StorageAlert(): ReactNode {
  const { t } = useTranslation();
  const { records } = useStores();
  const fault = useStore(records, (state) => state.fault);
  if (!fault) return null;
  return (
    <InlineAlert
      tone="danger"
      icon="alert-circle-outline"
      title={t(`storageFault.${fault}.title`)}
      message={t(`storageFault.${fault}.message`)}
      action={{
        label: t(fault === 'unreadable' ? 'common.close' : 'common.retry'),
        onPress: () => void records.sync(),
      }}
    />
  );
}
