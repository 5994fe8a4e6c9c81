import type { ComponentType, Ref } from 'react';
import type { FeedEndpoint } from '@/lib/feed/types';
import type { Fix, LocationAccess } from '@/lib/position/fix';

export type Unsubscribe = () => void;

export interface FeedClient {
  /** Resolves with the unvalidated JSON body. Rejects on any failure, within 10 s. */
  fetchBody(endpoint: FeedEndpoint, signal?: AbortSignal): Promise<unknown>;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt, if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Never throws: a watch that fails delivers no fixes. */
  watchFixes(intervalMs: number, onFix: (fix: Fix) => void): Unsubscribe;
  /** Has no timeout and may never settle. */
  getCurrentFix(): Promise<Fix>;
}

export interface Dialer {
  /** Rejects when no dialer opens. iOS may also reject when the user cancels its confirmation. */
  dial(phoneNumber: string): Promise<void>;
}

export type SmsResult = 'sent' | 'cancelled' | 'unknown';

export interface SmsComposer {
  /** Settles after the composer closes. Rejects when it cannot open, and on iOS when sending fails. */
  compose(recipient: string, text: string): Promise<SmsResult>;
}

/** Hands the user over to another app. Each method rejects when nothing opens. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The GPS switch on Android. iOS has no such link and opens the app's settings. */
  openLocationSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change, including changes missed in the background. */
  subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Removes every key. */
  removeAll(): Promise<void>;
}

export interface PushMessage {
  topic: string;
  title: string;
  body: string;
}

export interface PushService {
  /** Rejects when registration fails; nothing is registered then. */
  register(topics: string[]): Promise<void>;
  setTopics(topics: string[]): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface NotificationDisplay {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onPress(listener: (topic: string) => void): Unsubscribe;
}

/** Device capabilities whose failure the app ignores. No method throws or rejects. */
export interface DeviceService {
  /** Language codes in the user's order of preference. */
  getLanguageCodes(): string[];
  createUuid(): string;
  keepScreenAwake(): Unsubscribe;
  playHaptic(): void;
  clearImageCache(): Promise<void>;
}

export interface MapHostHandle {
  postMessage(message: string): void;
}

export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  accessibilityLabel: string;
  onMessage: (message: string) => void;
  /** The document could not be loaded. */
  onError: () => void;
  /** The process that rendered the document has ended. */
  onTerminate: () => void;
}

export interface AppConfig {
  version: string;
  patrolSmsNumber: string;
}

/** Everything that the app takes from the device or the network. */
export interface Services {
  config: AppConfig;
  feedClient: FeedClient;
  location: LocationService;
  dialer: Dialer;
  smsComposer: SmsComposer;
  linkOpener: LinkOpener;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  push: PushService;
  notifications: NotificationDisplay;
  device: DeviceService;
  MapHost: ComponentType<MapHostProps>;
}
