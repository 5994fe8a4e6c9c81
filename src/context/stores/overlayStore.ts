import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  textKey: ParseKeys;
  values?: Record<string, string>;
}

export interface SheetOption {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected?: boolean;
  onSelect: () => void;
}

interface SheetAction {
  label: string;
  variant: 'primary' | 'emergency' | 'secondary';
  onPress?: () => void;
}

/** Choosing an option or an action closes the sheet. */
export interface Sheet {
  title: string;
  message?: string;
  content?: ReactNode;
  options?: SheetOption[];
  actions?: SheetAction[];
}

interface OverlayState {
  toast: ToastMessage | null;
  sheet: Sheet | null;
}

export interface OverlayStore extends StoreApi<OverlayState> {
  showToast(textKey: ParseKeys, values?: ToastMessage['values']): void;
  hideToast(): void;
  showSheet(sheet: Sheet): void;
  hideSheet(): void;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<OverlayState>(() => ({ toast: null, sheet: null }));
  return {
    ...store,
    showToast: (textKey, values) => store.setState({ toast: { textKey, values } }),
    hideToast: () => store.setState({ toast: null }),
    showSheet: (sheet) => store.setState({ sheet }),
    hideSheet: () => store.setState({ sheet: null }),
  };
}
