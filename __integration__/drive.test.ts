import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import type { Direction } from '@/lib/road/types';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import {
  advanceTime,
  arriveAt,
  createFix,
  deliverFix,
  getControl,
  getElementText,
  getRowTexts,
  getScreenText,
  getSmsTexts,
  launchApp,
  openTab,
  phone,
  press,
  pressChip,
  runAction,
  shiftClock,
} from './support';

const SPEED_KMH = 120;
const WALKING_SPEED_KMH = 5;
const BRATISLAVA_KM = 14;
const ZILINA_KM = 196;
const OVCIARSKO = { kmFrom: 189.44, kmTo: 191.81 };
/** The screen is compared with the source tables at this interval. */
const CHECK_INTERVAL_KM = 20;

/** The D1 rows of a source table in data/roads, which are independent of the app's lookup. */
function readD1Rows<Row extends { section_id: string }>(fileName: string): Row[] {
  const text = readFileSync(path.join(__dirname, '../data/roads', fileName));
  const rows: Row[] = parse(text, { columns: true, cast: true });
  return rows.filter((row) => row.section_id.startsWith('D1-'));
}

const SECTIONS = readD1Rows<{
  section_id: string;
  km_to: number;
  km_quality: string;
  destination_a: string;
  destination_b: string;
}>('sections.csv');
const EXITS = readD1Rows<{ section_id: string; km: number; name: string }>('exits.csv');

/** Emits a fix every 100 m of driving or 5 m of walking, except inside the tunnel. */
async function moveAlongD1(fromKm: number, toKm: number, speedKmh: number): Promise<void> {
  const stepKm = speedKmh === SPEED_KMH ? 0.1 : 0.005;
  const stepCount = Math.round(Math.abs(toKm - fromKm) / stepKm);
  await runAction(() => {
    for (let step = 1; step <= stepCount; step++) {
      const km = fromKm + ((toKm - fromKm) * step) / stepCount;
      shiftClock(Math.round((stepKm / speedKmh) * HOUR_MS));
      const isInTunnel = km > OVCIARSKO.kmFrom && km < OVCIARSKO.kmTo;
      if (!isInTunnel) phone.location.deliverFix(createFix({ road: 'D1', km }, { speedKmh }));
    }
  });
}

function expectRoadAhead(km: number, direction: Direction): void {
  const section = SECTIONS.find((row) => km < row.km_to)!;
  const destination = direction === 'A' ? section.destination_a : section.destination_b;
  const exitsAhead =
    direction === 'A'
      ? EXITS.filter((exit) => exit.km > km)
      : EXITS.filter((exit) => exit.km < km).reverse();

  expect(getElementText(getControl(/^Your position/))).toBe(
    `D1 | to ${destination} | Your position · ${section.km_quality === 'official' ? '' : 'about '}km ${km.toFixed(1)}`,
  );
  expect(getRowTexts().slice(0, 2)).toEqual(
    exitsAhead.slice(0, 2).map(({ name }) => expect.stringContaining(name)),
  );
}

async function expectNextRestArea(rowText: string): Promise<void> {
  await pressChip('Stops');
  expect(getRowTexts()[0]).toContain(rowText);
  await pressChip('Exits');
}

async function driveAndCheck(fromKm: number, toKm: number): Promise<void> {
  const direction = toKm > fromKm ? 'A' : 'B';
  for (let km = fromKm; km !== toKm;) {
    const nextKm =
      direction === 'A'
        ? Math.min(km + CHECK_INTERVAL_KM, toKm)
        : Math.max(km - CHECK_INTERVAL_KM, toKm);
    await moveAlongD1(km, nextKm, SPEED_KMH);
    expectRoadAhead(nextKm, direction);
    km = nextKm;
  }
}

async function driveThroughTunnel(
  fromKm: number,
  toKm: number,
  destination: string,
): Promise<void> {
  const middleKm = 190.6;
  await moveAlongD1(fromKm, middleKm, SPEED_KMH);
  await advanceTime(3 * SECOND_MS);
  await openTab('Home');
  expect(getScreenText()).toContain(`D1 | to ${destination} | Ovčiarsko tunnel`);
  await openTab('Ahead');
  await driveAndCheck(middleKm, toKm);
}

test('a drive along D1 from Bratislava to Žilina and back, then a walk of 100 m', async () => {
  await launchApp();
  await arriveAt({ road: 'D1', km: BRATISLAVA_KM }, 'A', { speedKmh: SPEED_KMH });
  await press("I'm a passenger");
  await openTab('Ahead');
  await pressChip('Exits');

  await driveAndCheck(BRATISLAVA_KM, 189);
  // Km 191.9 and km 189.4 are the first fixes after the tunnel.
  await driveThroughTunnel(189, 191.9, 'Martin');
  await expectNextRestArea('32 | km | Turčianska Štiavnička');
  await driveAndCheck(191.9, ZILINA_KM);

  await driveAndCheck(ZILINA_KM, 192);
  await driveThroughTunnel(192, 189.4, 'Trenčín');
  await expectNextRestArea('9.1 | km | Predmier');
  await driveAndCheck(189.4, BRATISLAVA_KM);

  shiftClock(20 * SECOND_MS);
  await deliverFix({ road: 'D1', km: BRATISLAVA_KM });
  await moveAlongD1(BRATISLAVA_KM, BRATISLAVA_KM + 0.1, WALKING_SPEED_KMH);
  expectRoadAhead(BRATISLAVA_KM + 0.1, 'B');
  await press('Call for help', 'Send SMS');
  expect(getSmsTexts()).toEqual([expect.stringContaining('D1 B km 14.1')]);
});
