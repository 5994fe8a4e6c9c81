import type { Restriction } from '@/lib/feed/types';
import { addMinutes, locateOnSection, type ContentContext } from './context';
import {
  createActiveReports,
  createEndedReports,
  createPlannedReports,
  type Report,
} from './restrictionReports';

function createRestriction({ sectionId, sectionKm, ...report }: Report): Restriction {
  return {
    ...locateOnSection(sectionId, sectionKm ?? report.kmFrom),
    endsAt: null,
    updatedAt: report.startsAt,
    status: 'active',
    ...report,
  };
}

export function createRestrictions({ now }: ContentContext): Restriction[] {
  const reports = [
    ...createActiveReports(now),
    ...createPlannedReports(now),
    ...createEndedReports(now),
  ];
  return reports.map(createRestriction);
}

/** The status is still `active`, but `endsAt` has passed. */
export function createExpiredRestriction({ now }: ContentContext): Restriction {
  return createRestriction({
    id: 'r-1037',
    sectionId: 'D1-4',
    direction: 'A',
    kmFrom: 55,
    kmTo: 56.5,
    type: 'lane_closure',
    severity: 'medium',
    description: 'Right lane closed for pothole repairs.',
    startsAt: addMinutes(now, -90),
    endsAt: addMinutes(now, -10),
  });
}

export function createNewRestriction({ now }: ContentContext): Restriction {
  return createRestriction({
    id: 'r-1043',
    sectionId: 'D1-4',
    direction: 'A',
    kmFrom: 74,
    kmTo: 75,
    type: 'lane_closure',
    severity: 'high',
    description: 'A tyre is lying in the right lane. The patrol is on its way.',
    startsAt: addMinutes(now, 0),
  });
}
