import { roundDistance } from '@/lib/format/distance';
import type { UnitSystem } from '@/lib/records/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { getTranslator } from './index';
import { LANGUAGES, type Language } from './languages';

export interface Formatter {
  /** "41.2" or "41,2". A feed value keeps up to three decimals. */
  formatKmValue(km: number): string;
  /** "km 41.2". Km markers are metric in both unit systems. */
  formatKm(km: number): string;
  formatKmRange(kmFrom: number, kmTo: number): string;
  formatDistanceParts(distanceKm: number, isApproximate?: boolean): { value: string; unit: string };
  formatDistance(distanceKm: number, isApproximate?: boolean): string;
  /** The time alone on the day of `now`, else with the date. */
  formatTime(time: number | string, now: number): string;
  formatDateTime(time: number | string): string;
  /** "4 min ago". A negative age is "just now". */
  formatAge(ageMs: number): string;
  /** "±8 m". Accuracy is in metres in both unit systems. */
  formatAccuracy(accuracyM: number): string;
}

/**
 * Intl constructors are slow on Android, so a format is created at its first use. It keeps its time
 * zone, and is therefore created again when the device's offset changes.
 */
function createDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): () => Intl.DateTimeFormat {
  let cached: { offsetMinutes: number; format: Intl.DateTimeFormat } | undefined;
  return () => {
    const offsetMinutes = new Date().getTimezoneOffset();
    if (cached?.offsetMinutes !== offsetMinutes) {
      const format = new Intl.DateTimeFormat(locale, {
        hour: 'numeric',
        minute: '2-digit',
        ...options,
      });
      cached = { offsetMinutes, format };
    }
    return cached.format;
  };
}

export function createFormatter(language: Language, units: UnitSystem): Formatter {
  const t = getTranslator(language);
  const { locale, decimalMark } = LANGUAGES[language];
  const getTimeFormat = createDateFormat(locale, {});
  const getDayFormat = createDateFormat(locale, { day: 'numeric', month: 'short' });
  const getYearFormat = createDateFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  const formatKmValue = (km: number): string =>
    km
      .toFixed(3)
      .replace(/0{1,2}$/, '')
      .replace('.', decimalMark);

  const formatDistanceParts: Formatter['formatDistanceParts'] = (distanceKm, isApproximate) => {
    const { value, fractionDigits, unit } = roundDistance(distanceKm, units);
    const digits = value.toFixed(fractionDigits).replace('.', decimalMark);
    return { value: isApproximate ? `≈${digits}` : digits, unit };
  };

  return {
    formatKmValue,
    formatKm: (km) => `km\u00A0${formatKmValue(km)}`,
    formatKmRange: (kmFrom, kmTo) =>
      `km\u00A0${[...new Set([kmFrom, kmTo])].map(formatKmValue).join('–')}`,
    formatDistanceParts,
    formatDistance(distanceKm, isApproximate) {
      const { value, unit } = formatDistanceParts(distanceKm, isApproximate);
      return `${value}\u00A0${unit}`;
    },
    formatTime(time, now) {
      const [date, today] = [new Date(time), new Date(now)];
      if (date.toDateString() === today.toDateString()) return getTimeFormat().format(date);
      const isThisYear = date.getFullYear() === today.getFullYear();
      return (isThisYear ? getDayFormat() : getYearFormat()).format(date);
    },
    formatDateTime: (time) => getYearFormat().format(new Date(time)),
    formatAccuracy: (accuracyM) => `±${Math.ceil(accuracyM)}\u00A0m`,
    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t('age.justNow');
      if (ageMs < HOUR_MS) return t('age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
      return t('age.days', { count: Math.floor(ageMs / DAY_MS) });
    },
  };
}
