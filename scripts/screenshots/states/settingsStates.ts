import { FIVE_VEHICLES } from './sampleRecords';
import type { AppState, Step } from './types';

const openVehicles: Step = { tap: 'vehicles.title' };
const openHistory: Step = { tap: 'history.title' };
const openNotifications: Step = { tap: 'notifications.title' };
const addVehicle: Step = { tap: 'vehicles.add' };
const editVehicle: Step = { tap: { text: 'TT-456EF' } };
const allowNotifications: Step = { tap: 'notifications.allow' };

const states: AppState[] = [
  { name: 'settings', expected: 'settings.yourData' },
  { name: 'settings--end', steps: [{ scrollTo: 'settings.version' }], expected: 'settings.reset' },
  {
    name: 'settings--language-sheet',
    steps: [{ tap: 'settings.language' }],
    expected: 'settings.deviceLanguage',
  },
  {
    name: 'settings--units-sheet',
    steps: [{ tap: 'settings.units' }],
    expected: 'settings.unitsHint',
  },
  {
    name: 'settings--reset-sheet',
    steps: [{ tap: 'settings.reset' }],
    expected: 'settings.resetTitle',
  },
  {
    name: 'settings--write-fault',
    controls: { storage: 'write-failure' },
    steps: [{ tap: 'settings.units' }, { tap: 'settings.unitSystem.imperial' }],
    expected: 'storageFault.write.message',
  },
  {
    name: 'settings--damaged-data',
    records: { vehicles: '{"version":' },
    expected: 'storageFault.unreadable.message',
  },
  { name: 'vehicles', steps: [openVehicles], expected: 'vehicles.default' },
  {
    name: 'vehicles--empty',
    records: { vehicles: [] },
    steps: [openVehicles],
    expected: 'vehicles.emptyMessage',
  },
  {
    name: 'vehicles--limit',
    records: { vehicles: FIVE_VEHICLES },
    steps: [openVehicles],
    expected: 'vehicles.limitReached',
  },
  { name: 'vehicle-form', steps: [openVehicles, addVehicle], expected: 'vehicles.save' },
  { name: 'vehicle-form--edit', steps: [openVehicles, editVehicle], expected: 'vehicles.edit' },
  {
    name: 'vehicle-form--invalid',
    steps: [
      openVehicles,
      addVehicle,
      { fill: 'vehicles.plate', value: 'A' },
      { fill: 'vehicles.description', value: 'Škoda Octavia' },
    ],
    expected: 'vehicles.plateError.length',
  },
  {
    name: 'vehicle-form--discard-sheet',
    steps: [
      openVehicles,
      addVehicle,
      { fill: 'vehicles.plate', value: 'BA' },
      { tap: 'common.back' },
    ],
    expected: 'vehicles.discardTitle',
  },
  {
    name: 'vehicle-form--delete-sheet',
    steps: [openVehicles, editVehicle, { tap: 'vehicles.delete' }],
    expected: 'vehicles.deleteMessage',
  },
  { name: 'history', steps: [openHistory], expected: 'history.status.cancelled' },
  {
    name: 'history--empty',
    records: { requests: [] },
    steps: [openHistory],
    expected: 'history.emptyMessage',
  },
  {
    name: 'history--clear-sheet',
    steps: [openHistory, { tap: 'history.clear' }],
    expected: 'history.clearTitle',
  },
  {
    name: 'notifications',
    steps: [openNotifications, allowNotifications],
    expected: 'notifications.roads',
  },
  { name: 'notifications--off', steps: [openNotifications], expected: 'notifications.delayTitle' },
  {
    name: 'notifications--refused',
    controls: { notificationPermission: 'denied' },
    steps: [openNotifications, allowNotifications],
    expected: 'notifications.notice.refused.title',
  },
  {
    name: 'notifications--failed',
    controls: { pushRegistration: 'failure' },
    steps: [openNotifications, allowNotifications],
    expected: 'notifications.notice.failed.title',
  },
  { name: 'about', steps: [{ tap: 'about.title' }], expected: 'about.sources' },
];

export const SETTINGS_STATES: AppState[] = [
  ...states.map((state): AppState => ({
    ...state,
    steps: [{ tap: 'tabs.Settings' }, ...(state.steps ?? [])],
  })),
  {
    name: 'settings--read-fault',
    controls: { storage: 'read-failure' },
    steps: [{ tap: 'notice.accept' }, { tap: 'tabs.Settings' }],
    expected: 'storageFault.read.message',
  },
];
