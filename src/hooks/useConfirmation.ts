import { useTranslation } from 'react-i18next';
import { useStores } from '@/context/AppContext';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Returns a function that asks in a bottom sheet before something is deleted. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  const { t } = useTranslation();
  const { overlay } = useStores();
  return ({ title, message, confirmLabel, onConfirm }) =>
    overlay.showSheet({
      title,
      message,
      actions: [
        { label: confirmLabel, variant: 'emergency', onPress: onConfirm },
        { label: t('common.cancel'), variant: 'secondary' },
      ],
    });
}
