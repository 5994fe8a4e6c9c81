import { createLanguageCache, type LanguageCache } from '@/services/languageCache';
import type { Services } from '@/services/types';
import { createFeedStore, type FeedStore } from './stores/feedStore';
import { createHelpDraftStore, type HelpDraftStore } from './stores/helpDraftStore';
import { createNotificationStore, type NotificationStore } from './stores/notificationStore';
import { createOverlayStore, type OverlayStore } from './stores/overlayStore';
import { createPositionStore, type PositionStore } from './stores/positionStore';
import { createRecordStore, type RecordStore } from './stores/recordStore';
import { createSystemStore, type SystemStore } from './stores/systemStore';

export interface AppStores {
  system: SystemStore;
  overlay: OverlayStore;
  records: RecordStore;
  position: PositionStore;
  feed: FeedStore;
  notifications: NotificationStore;
  helpDraft: HelpDraftStore;
  languageCache: LanguageCache;
  /** Deletes everything that the app has stored or registered, and reports a failure in a toast. */
  resetApp(): Promise<void>;
}

/** Creates the stores without side effects. Each begins to work when its `start` is called. */
export function createAppStores(services: Services): AppStores {
  const system = createSystemStore(services);
  const overlay = createOverlayStore();
  const records = createRecordStore(services.storage, (fault) =>
    overlay.showToast(`storageFault.${fault}.title`),
  );
  const feed = createFeedStore(services, system, () => overlay.showToast('feed.syncFailed'));

  async function resetApp(): Promise<void> {
    const cleanups = [
      feed.clear(),
      services.push.unregister().finally(() => services.notifications.dismissAll()),
      services.device.clearImageCache(),
    ];
    const results = await Promise.allSettled([
      ...cleanups,
      records.reset(Promise.allSettled(cleanups)),
    ]);
    if (results.some(({ status }) => status === 'rejected'))
      overlay.showToast('settings.resetFailed');
  }

  return {
    system,
    overlay,
    records,
    feed,
    position: createPositionStore(services.location, system),
    notifications: createNotificationStore(services, records, system),
    helpDraft: createHelpDraftStore(),
    languageCache: createLanguageCache(services),
    resetApp,
  };
}
