import type { NewsItem } from '@/lib/feed/types';
import { addDays, addMinutes, type ContentContext } from './context';

const ARTICLES = [
  {
    id: 'news-visnove-tunnel',
    ageDays: 1,
    title: 'Višňové tunnel closes for a night of maintenance',
    paragraphs: [
      'Both tubes of the Višňové tunnel on the D1 will close for one night this week while crews wash the walls and test the ventilation and fire alarms.',
      'Traffic will be diverted between Lietavská Lúčka and Dubná Skala along road I/18. Allow 20 minutes more. The exact times are listed under Traffic.',
    ],
  },
  {
    id: 'news-emergency-corridor',
    ageDays: 2,
    title: 'In a queue, form an emergency corridor',
    paragraphs: [
      'As soon as traffic slows to a walking pace, leave a free lane for rescue vehicles. It is compulsory, even when no siren can be heard yet.',
      'In the leftmost lane, move to the left. In every other lane, move to the right. Keep the corridor open after the first vehicle has passed, because more may follow.',
    ],
  },
  {
    id: 'news-snow-ploughs',
    ageDays: 4,
    title: 'Give snow ploughs room',
    paragraphs: [
      'Ploughs work in staggered groups so that they clear all lanes in one pass. The road behind them is safer than the road ahead, so do not overtake.',
      'Before you cross the Liptov and Spiš regions, check the cameras, top up the screenwash and clear all snow from your roof.',
    ],
  },
  {
    id: 'news-r1-resurfacing',
    ageDays: 6,
    title: 'Resurfacing starts on the R1 near Zlaté Moravce',
    paragraphs: [
      'A 14 km stretch of the R1 is getting a new, quieter surface. One lane stays open in each direction, with a limit of 80 km/h.',
      'Use both lanes up to the narrowing, then merge in turn. All exits remain open.',
    ],
  },
  {
    id: 'news-breakdown',
    ageDays: 9,
    title: 'Broken down? Wait behind the barrier',
    paragraphs: [
      'Pull onto the shoulder and switch on the hazard lights. Put on a reflective vest before you get out, and place the warning triangle at least 100 m behind the car if it is safe to walk there.',
      'Get everyone behind the barrier, then call the patrol. The dispatcher will ask for the kilometre marker, the type and colour of your vehicle and the number of people with you.',
    ],
  },
  {
    id: 'news-fast-chargers',
    ageDays: 13,
    title: 'New fast chargers at Zeleneč and Červeník',
    paragraphs: [
      'Drivers of electric cars heading from Bratislava to Trenčín can now charge at both rest areas, day and night.',
      'Please move your car once it has charged. To find the next charger on your way, filter Rest areas by EV charging.',
    ],
  },
  {
    id: 'news-vignette',
    ageDays: 19,
    title: 'Check your vignette before you travel',
    paragraphs: [
      'Vehicles up to 3.5 t need an electronic vignette on charged sections. Motorcycles are exempt.',
      'The official seller is eznamka.sk. Check the number plate before you pay, because the vignette is valid only for the plate that you enter.',
    ],
  },
  {
    id: 'news-tunnel-safety',
    ageDays: 27,
    title: 'What to do if traffic stops in a tunnel',
    paragraphs: [
      'Never enter on a red light, and never turn round. In a queue, stop at the kerb, switch off the engine and turn on the radio.',
      'After a breakdown or an accident, call from the nearest SOS cabin. If there is a fire, leave the keys in the car and walk to the nearest escape exit.',
    ],
  },
];

export function createNews({ now }: ContentContext): NewsItem[] {
  return ARTICLES.map(({ id, ageDays, title, paragraphs }) => ({
    id,
    title,
    body: paragraphs.join('\n\n'),
    publishedAt: addDays(now, -ageDays, 8),
  }));
}

export function createNewNewsItem({ now }: ContentContext): NewsItem {
  return {
    id: 'news-strong-wind',
    title: 'Strong wind expected in western Slovakia',
    body: 'Gusts may reach 90 km/h on the D1 and D2. Slow down on bridges and when you overtake lorries, and postpone trips with a caravan or an empty trailer.',
    publishedAt: addMinutes(now, 0),
  };
}
