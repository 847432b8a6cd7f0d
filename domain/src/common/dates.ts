import type { Language } from './language';

/** YYYY-MM-DD */
export type IsoDate = string;
/** YYYY-MM */
export type IsoMonth = string;
/** An ISO 8601 instant in UTC. */
export type IsoTimestamp = string;

export const DEFAULT_BUSINESS_TIME_ZONE = 'Europe/Istanbul';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };
const DATE_OPTIONS: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
};

// Constructing a DateTimeFormat costs far more than calling format().
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options);
  const formatter =
    formatters.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(cacheKey, formatter);
  return formatter;
}

export function getBusinessDate(instant: Date, timeZone: string): IsoDate {
  const [month, day, year] = getFormatter('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(instant)
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Monday to Thursday is 3 days, and a return on the day of delivery is 1. Null without a returnDueDate. */
export function countRentalDays(period: {
  deliveryDate: IsoDate;
  returnDueDate?: IsoDate | null;
}): number | null {
  return period.returnDueDate
    ? Math.max(1, countDaysBetween(period.deliveryDate, period.returnDueDate))
    : null;
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function formatDate(date: IsoDate, language: Language): string {
  return getFormatter(LOCALES[language], {
    ...DATE_OPTIONS,
    timeZone: 'UTC',
  }).format(new Date(date));
}

export function formatMonth(month: IsoMonth, language: Language): string {
  return getFormatter(LOCALES[language], {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }).format(new Date(`${month}-01`));
}

/** Returns the abbreviated name without the year, such as "Feb". */
export function formatMonthName(month: IsoMonth, language: Language): string {
  return getFormatter(LOCALES[language], {
    month: 'short',
    timeZone: 'UTC',
  }).format(new Date(`${month}-01`));
}

export function formatTimestamp(
  timestamp: IsoTimestamp,
  language: Language,
  timeZone: string,
): string {
  return getFormatter(LOCALES[language], {
    ...DATE_OPTIONS,
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  }).format(new Date(timestamp));
}
