import type { HelpReport } from './buildSmsText';

export const SAFETY_TOPICS = ['breakdown', 'accident', 'corridor', 'tunnel', 'speed'] as const;
export type SafetyTopic = (typeof SAFETY_TOPICS)[number];

/** The tunnel's steps replace the roadside ones, whatever has happened. */
export function getSafetyTopic({ location, incidentType }: HelpReport): SafetyTopic {
  if (location.helpRoad?.tunnelName) return 'tunnel';
  return incidentType === 'accident' ? 'accident' : 'breakdown';
}
