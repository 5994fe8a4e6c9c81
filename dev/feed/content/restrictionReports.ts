import type { Restriction } from '@/lib/feed/types';
import { addDays, addMinutes } from './context';

export type Report = Omit<Restriction, 'road' | 'lat' | 'lon' | 'endsAt' | 'updatedAt' | 'status'> &
  Partial<Pick<Restriction, 'endsAt' | 'updatedAt' | 'status'>> & {
    sectionId: string;
    /** Position of the pin on a section without km markers. Elsewhere the pin is at `kmFrom`. */
    sectionKm?: number;
  };

export function createActiveReports(now: number): Report[] {
  return [
    {
      id: 'r-1042',
      sectionId: 'D1-4',
      direction: 'A',
      kmFrom: 64,
      kmTo: 66.5,
      type: 'accident',
      severity: 'high',
      description: 'Left lane closed. Form an emergency corridor.',
      startsAt: addMinutes(now, -28),
      updatedAt: addMinutes(now, -6),
    },
    {
      id: 'r-1031',
      sectionId: 'D1-4',
      direction: 'A',
      kmFrom: 92,
      kmTo: 95.5,
      type: 'works',
      severity: 'low',
      description: 'Barrier repairs on the shoulder. Both lanes are open, 100 km/h limit.',
      startsAt: addDays(now, -1, 6),
      endsAt: addDays(now, 2, 15),
    },
    {
      id: 'r-1038',
      sectionId: 'D1-10',
      direction: 'both',
      kmFrom: 297,
      kmTo: 315,
      type: 'weather',
      severity: 'medium',
      description:
        'Drifting snow between Východná and Mengusovce. Ploughs are out, so keep your distance.',
      startsAt: addMinutes(now, -135),
      updatedAt: addMinutes(now, -20),
    },
    {
      id: 'r-1040',
      sectionId: 'D2-1',
      direction: 'B',
      kmFrom: 41,
      kmTo: 38.5,
      type: 'lane_closure',
      severity: 'medium',
      description: 'Right lane closed after Lozorno while a broken-down lorry is recovered.',
      startsAt: addMinutes(now, -47),
      endsAt: addMinutes(now, 75),
    },
    {
      id: 'r-1012',
      sectionId: 'R1-3',
      direction: 'both',
      kmFrom: 62,
      kmTo: 76,
      type: 'works',
      severity: 'medium',
      description: 'Resurfacing, 80 km/h limit.',
      startsAt: addDays(now, -6, 6),
      endsAt: addDays(now, 5, 17),
    },
    {
      id: 'r-1036',
      sectionId: 'D3-3',
      direction: 'A',
      kmFrom: 7.5,
      kmTo: 11,
      type: 'closure',
      severity: 'high',
      description:
        'Považský Chlmec tunnel is closed by a power failure. Leave at Žilina-Strážov and follow road I/11.',
      startsAt: addMinutes(now, -80),
      endsAt: addMinutes(now, 160),
      updatedAt: addMinutes(now, -15),
    },
    {
      id: 'r-1041',
      sectionId: 'R2-4',
      sectionKm: 8,
      direction: 'A',
      kmFrom: 108,
      kmTo: 109.5,
      type: 'other',
      severity: 'low',
      description: 'Deer reported beside the road near Vígľaš. Drive with care.',
      startsAt: addMinutes(now, -35),
    },
  ];
}

export function createPlannedReports(now: number): Report[] {
  return [
    {
      id: 'r-1033',
      sectionId: 'D1-7',
      direction: 'both',
      kmFrom: 199.1,
      kmTo: 212.5,
      type: 'closure',
      severity: 'high',
      description: 'Višňové tunnel closed overnight for maintenance. Diversion along road I/18.',
      startsAt: addDays(now, 2, 21),
      endsAt: addDays(now, 3, 4),
      updatedAt: addDays(now, -1, 8),
    },
    {
      id: 'r-1034',
      sectionId: 'D1-5',
      direction: 'B',
      kmFrom: 145,
      kmTo: 141,
      type: 'lane_closure',
      severity: 'medium',
      description: 'Left lane closed near Ilava for a bridge inspection.',
      startsAt: addDays(now, 1, 8),
      endsAt: addDays(now, 1, 14),
      updatedAt: addDays(now, -1, 11),
    },
    {
      id: 'r-1027',
      sectionId: 'D4-2',
      direction: 'A',
      kmFrom: 4.5,
      kmTo: 8.9,
      type: 'works',
      severity: 'low',
      description: 'Lane markings are being renewed. Expect slow vehicles.',
      startsAt: addDays(now, 4, 7),
      endsAt: addDays(now, 6, 16),
      updatedAt: addDays(now, -2, 9),
    },
    {
      id: 'r-1029',
      sectionId: 'R7-2',
      direction: 'both',
      kmFrom: 14,
      kmTo: 19,
      type: 'other',
      severity: 'low',
      description:
        'An oversized load will pass Šamorín with an escort. Overtaking will not be possible.',
      startsAt: addDays(now, 3, 20),
      endsAt: addDays(now, 3, 23),
      updatedAt: addDays(now, -2, 13),
    },
  ];
}

export function createEndedReports(now: number): Report[] {
  return [
    {
      id: 'r-1039',
      sectionId: 'D1-2',
      direction: 'B',
      kmFrom: 9.5,
      kmTo: 8.2,
      type: 'accident',
      severity: 'medium',
      description: 'Two cars collided near Bratislava-Ružinov. All lanes are open again.',
      startsAt: addMinutes(now, -70),
      updatedAt: addMinutes(now, -18),
      status: 'ended',
    },
    {
      id: 'r-1035',
      sectionId: 'R1-1',
      direction: 'both',
      kmFrom: 20,
      kmTo: 29,
      type: 'weather',
      severity: 'low',
      description: 'Fog between Šintava and Báb, with visibility under 100 m.',
      startsAt: addMinutes(now, -240),
      endsAt: addMinutes(now, -35),
      updatedAt: addMinutes(now, -35),
      status: 'ended',
    },
    {
      id: 'r-1030',
      sectionId: 'D1-13',
      direction: 'A',
      kmFrom: 418,
      kmTo: 420,
      type: 'lane_closure',
      severity: 'low',
      description: 'Right lane closed near Lemešany to clear a lost load.',
      startsAt: addMinutes(now, -300),
      endsAt: addMinutes(now, -180),
      updatedAt: addMinutes(now, -180),
      status: 'ended',
    },
  ];
}
