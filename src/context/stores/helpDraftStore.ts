import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ManualLocation } from '@/lib/help/manualLocation';
import type { IncidentType } from '@/lib/records/types';

/** What the user has entered on Call for help. It lasts while that screen is in the stack. */
export interface HelpDraft {
  incidentType: IncidentType | null;
  /** Null selects the default vehicle. */
  vehicleId: string | null;
  manualLocation: ManualLocation | null;
  /** The SMS in progress. Setting it to null stops one that still waits for a fresh position. */
  smsAttempt: { phase: 'locating' | 'composing' } | null;
}

export type HelpDraftStore = StoreApi<HelpDraft>;

export function createHelpDraftStore(): HelpDraftStore {
  return createStore<HelpDraft>(() => ({
    incidentType: null,
    vehicleId: null,
    manualLocation: null,
    smsAttempt: null,
  }));
}
