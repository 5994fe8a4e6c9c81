import { createStore, type StoreApi } from 'zustand/vanilla';
import { getTopics } from '@/lib/notifications/topics';
import type { Settings } from '@/lib/records/types';
import type { Services, Unsubscribe } from '@/services/types';
import type { RecordStore } from './recordStore';
import type { SystemStore } from './systemStore';

type NotificationNotice = 'refused' | 'revoked' | 'failed';
type TopicSettings = Pick<Settings, 'notifyNews' | 'notifyRoads'>;

interface NotificationState {
  /** Why notifications are off although the user asked for them. */
  notice: NotificationNotice | null;
  isEnabling: boolean;
}

export interface NotificationStore extends StoreApi<NotificationState> {
  /** Shows incoming messages, and checks the permission now and on each resume. */
  start(): Unsubscribe;
  enable(): Promise<void>;
  disable(notice?: NotificationNotice): Promise<void>;
  updateTopics(changes: Partial<TopicSettings>): Promise<void>;
}

export function createNotificationStore(
  services: Services,
  records: RecordStore,
  system: SystemStore,
): NotificationStore {
  const store = createStore<NotificationState>(() => ({ notice: null, isEnabling: false }));
  const { push } = services;
  const getSettings = (): Settings => records.getState().settings;
  let stopCount = 0;

  async function register(): Promise<NotificationNotice | null> {
    const initialStopCount = stopCount;
    if (!(await services.notifications.requestPermission())) return 'refused';
    await push.register(getTopics(getSettings()));
    // Reset stops this store, which can happen while the registration is pending.
    if (stopCount === initialStopCount) records.updateSettings({ notificationsEnabled: true });
    else if (!getSettings().notificationsEnabled) await push.unregister();
    return null;
  }

  async function enable(): Promise<void> {
    if (store.getState().isEnabling) return;
    store.setState({ notice: null, isEnabling: true });
    const notice = await register().catch((): NotificationNotice => 'failed');
    store.setState({ notice, isEnabling: false });
  }

  async function disable(notice?: NotificationNotice): Promise<void> {
    records.updateSettings({ notificationsEnabled: false });
    store.setState({ notice: notice ?? null });
    await Promise.allSettled([
      push.unregister().finally(() => services.notifications.dismissAll()),
    ]);
  }

  async function sendTopics(): Promise<void> {
    if (!getSettings().notificationsEnabled) return;
    await push.setTopics(getTopics(getSettings())).catch(() => disable('failed'));
  }

  async function checkPermission(): Promise<void> {
    if (!getSettings().notificationsEnabled) return;
    const hasPermission = await services.notifications.hasPermission().catch(() => true);
    if (!hasPermission) await disable('revoked');
  }

  function start(): Unsubscribe {
    void checkPermission().then(sendTopics);
    const stopResume = system.onResume(() => void checkPermission());
    const stopMessages = push.onMessage(async (message) => {
      if (!getSettings().notificationsEnabled) return;
      // The check is not awaited: it may unregister, which waits for this listener to return.
      await services.notifications.show(message).catch(() => void checkPermission());
    });
    return () => {
      stopCount++;
      stopResume();
      stopMessages();
      store.setState(store.getInitialState());
    };
  }

  function updateTopics(changes: Partial<TopicSettings>): Promise<void> {
    records.updateSettings(changes);
    return sendTopics();
  }

  return { ...store, start, enable, disable, updateTopics };
}
