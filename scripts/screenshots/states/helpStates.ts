import type { AppState, Step } from './types';

const openHelp: Step = { tap: 'help.title' };

function startFromHelp(state: AppState): AppState {
  return { ...state, steps: [openHelp, ...(state.steps ?? [])] };
}

const positionStates: AppState[] = [
  { name: 'help', expected: 'position.betweenExits' },
  { name: 'help--locating', controls: { position: 'no-fix' }, expected: 'help.locating' },
  {
    name: 'help--off-motorway',
    controls: { position: 'off-motorway' },
    expected: 'position.offMotorway',
  },
  { name: 'help--abroad', controls: { position: 'abroad' }, expected: 'position.abroad' },
  { name: 'help--tunnel', controls: { position: 'tunnel' }, expected: 'road.tunnel' },
  { name: 'help--no-km', controls: { road: 'R2', km: '3' }, expected: 'road.towards' },
  {
    name: 'help--direction-unknown',
    controls: { direction: 'unknown' },
    expected: 'help.directionQuestion',
  },
  { name: 'help--stale-fix', controls: { fixAge: '4-minutes' }, expected: 'age.minutes' },
  { name: 'help--inaccurate', controls: { accuracyM: '150' }, expected: 'help.inaccurateTitle' },
  {
    name: 'help--approximate',
    controls: { locationAccess: 'approximate' },
    expected: 'location.approximate',
  },
  { name: 'help--location-off', controls: { locationAccess: 'denied' }, expected: 'location.off' },
  {
    name: 'help--manual-entry',
    steps: [{ tap: 'common.change' }, { tap: 'help.manual.enterByHand' }],
    expected: 'help.manual.useGps',
  },
  {
    name: 'help--accident',
    steps: [{ waitFor: 'position.betweenExits' }, { tap: 'incidentType.accident' }],
    expected: 'help.callEmergency',
  },
];

const otherStates: AppState[] = [
  { name: 'help--end', steps: [{ scrollTo: 'safety.title' }], expected: 'help.sms.preview' },
  {
    name: 'help--no-vehicle',
    records: { vehicles: [] },
    steps: [{ scrollTo: 'vehicles.emptyTitle' }],
    expected: 'vehicles.emptyTitle',
  },
  {
    name: 'help--other-operator',
    controls: { road: 'R1', km: '60', network: 'offline' },
    steps: [{ scrollTo: 'help.operator.title' }],
    expected: 'help.operator.call',
  },
  {
    name: 'help--invalid-km',
    controls: { locationAccess: 'denied' },
    steps: [{ fill: 'help.manual.kmLabel', value: '4000' }],
    expected: 'help.manual.invalidKm',
  },
  { name: 'help--course-sheet', steps: [{ tap: 'common.change' }], expected: 'help.changeTitle' },
  {
    name: 'help--road-sheet',
    controls: { locationAccess: 'denied' },
    steps: [{ tap: 'road.road' }],
    expected: 'help.manual.roadQuestion',
  },
  {
    name: 'help--direction-sheet',
    controls: { direction: 'unknown' },
    steps: [{ waitFor: 'help.directionQuestion' }, { tap: 'help.sms.send' }],
    expected: 'help.notSure',
  },
  {
    name: 'help--vehicle-sheet',
    steps: [{ tap: { text: 'BA-123CD' } }],
    expected: 'help.vehicleQuestion',
  },
  {
    name: 'help--sms-failed',
    controls: { composerResult: 'failure' },
    steps: [{ waitFor: 'position.betweenExits' }, { tap: 'help.sms.send' }],
    expected: 'help.sms.failedTitle',
  },
  {
    name: 'help--dialer-failed',
    controls: { externalApps: 'failure' },
    steps: [{ tap: 'help.phonePatrol' }],
    expected: 'externalApps.dialYourself',
  },
  { name: 'script', steps: [{ tap: 'script.title' }], expected: 'script.plate' },
  {
    name: 'script--stale-fix',
    controls: { fixAge: '4-minutes' },
    steps: [{ tap: 'script.title' }],
    expected: 'script.age',
  },
  {
    name: 'history--stale-fix',
    controls: { fixAge: '4-minutes' },
    steps: [
      { waitFor: 'age.minutes' },
      { tap: 'help.phonePatrol' },
      { tap: { text: 'Dismiss' } },
      { tap: 'history.title' },
    ],
    expected: 'history.fixAge',
  },
  { name: 'safety-guide', steps: [{ tap: 'safety.title' }], expected: 'safety.speed.title' },
  ...(['breakdown', 'accident', 'corridor', 'tunnel', 'speed'] as const).map((topic): AppState => ({
    name: `safety-${topic}`,
    steps: [{ tap: 'safety.title' }, { tap: `safety.${topic}.title` }],
    expected: `safety.${topic}.advice`,
  })),
];

/** The states of Call for help that change its position card or its call buttons. */
export const HELP_POSITION_STATES = positionStates.map(startFromHelp);

export const HELP_STATES = [...HELP_POSITION_STATES, ...otherStates.map(startFromHelp)];
