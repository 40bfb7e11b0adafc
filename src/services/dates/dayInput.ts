import { formatDay } from './dayFormat';
import {
  type Day,
  getDayOfMonth,
  getMonthEnd,
  getYear,
  listMonthsOfYear,
} from './days';

export type DayResult =
  | { day: Day; error?: undefined }
  | { day?: undefined; error: string };

type PartName = 'year' | 'month' | 'day';
type DateParts = Partial<Record<PartName, number>>;

const ISO_ORDER: PartName[] = ['year', 'month', 'day'];
/** Its three parts differ, so its formatted text shows a locale's order. */
const SAMPLE_DAY = '2033-11-22';
const SAMPLE_PARTS = { year: '33', month: '11', day: '22' };
const LEADING_YEAR = /^\d{4}/;
const COMPACT_ISO_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
const MIN_MONTH_PREFIX_LENGTH = 3;
const MAX_TWO_DIGIT_NUMBER = 99;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
/** The digit 0 in Arabic, Persian, Devanagari, Bengali, Thai and Burmese. */
const ZERO_CHAR_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Returns any other character unchanged. */
function toAsciiDigit(character: string): string {
  const offsets = ZERO_CHAR_CODES.map(zero => character.charCodeAt(0) - zero);
  const digit = offsets.find(offset => offset >= 0 && offset <= 9);
  return digit === undefined ? character : String(digit);
}

function normalizeText(text: string): string {
  const plainText = text.normalize('NFKC').replace(DIRECTION_MARKS, '').trim();
  return [...plainText].map(toAsciiDigit).join('');
}

function getNumberOrder(text: string, locale: string): PartName[] {
  if (LEADING_YEAR.test(text)) {
    return ISO_ORDER;
  }
  const sample = formatDay(SAMPLE_DAY, locale, 'numeric');
  const findPart = (name: PartName): number =>
    sample.indexOf(SAMPLE_PARTS[name]);
  return [...ISO_ORDER].sort(
    (first, second) => findPart(first) - findPart(second),
  );
}

/** A full stop does not split a word, since some abbreviations contain one. */
function splitWords(text: string): string[] {
  const plainText = text.toLowerCase().replace(/\./g, '');
  return plainText.match(/[^\d\s,/-]+/g) ?? [];
}

/** Returns 1 to 12 if a word of `text` names exactly one month in `locale`. */
function findNamedMonth(text: string, locale: string): number | undefined {
  const namesByMonth = listMonthsOfYear(getYear(SAMPLE_DAY)).map(month => [
    ...splitWords(formatDay(month, locale, 'month')),
    ...splitWords(formatDay(month, locale, 'medium')),
  ]);
  const findMonths = (word: string): number[] => {
    const isMatch = (name: string): boolean =>
      word.length < MIN_MONTH_PREFIX_LENGTH
        ? name === word
        : name.startsWith(word);
    return namesByMonth.flatMap((names, index) =>
      names.some(isMatch) ? index + 1 : [],
    );
  };
  return splitWords(text)
    .map(findMonths)
    .find(months => months.length === 1)?.[0];
}

/** Assigns `numbers` to the names in `order`. The year may be omitted. */
function assignParts(numbers: string[], order: PartName[]): DateParts {
  const names =
    numbers.length < order.length
      ? order.filter(name => name !== 'year')
      : order;
  if (names.length !== numbers.length) {
    return {};
  }
  return Object.fromEntries(
    names.map((name, index) => [name, Number(numbers[index])]),
  );
}

function readParts(text: string, locale: string): DateParts {
  const numbers =
    COMPACT_ISO_DATE.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const month =
    numbers.length < ISO_ORDER.length
      ? findNamedMonth(text, locale) ?? findNamedMonth(text, 'en')
      : undefined;
  if (month === undefined) {
    return assignParts(numbers, getNumberOrder(text, locale));
  }
  return {
    ...assignParts(
      numbers,
      LEADING_YEAR.test(text) ? ['year', 'day'] : ['day', 'year'],
    ),
    month,
  };
}

function joinParts(year: number, month: number, day: number): Day {
  return [year, month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns the latest year in which that day is not after `today`. */
function inferYear(month: number, day: number, today: Day): number {
  const year = getYear(today);
  return joinParts(year, month, day) > today ? year - 1 : year;
}

/** Reads ISO dates, numbers in the order of `locale`, and month names. */
export function parseTypedDay(
  typedText: string,
  locale: string,
  today: Day,
): DayResult {
  const text = normalizeText(typedText);
  const parts = readParts(text, locale);
  const { month, day } = parts;
  if (
    month === undefined ||
    day === undefined ||
    Math.max(month, day) > MAX_TWO_DIGIT_NUMBER
  ) {
    const examples = new Set([formatDay(today, locale, 'numeric'), today]);
    return { error: `Type a date like ${[...examples].join(' or ')}.` };
  }
  const typedYear = parts.year ?? inferYear(month, day, today);
  const year = typedYear > MAX_TWO_DIGIT_NUMBER ? typedYear : 2000 + typedYear;
  if (String(year).length !== 4) {
    return { error: 'The year needs four digits.' };
  }
  const monthStart = listMonthsOfYear(year)[month - 1];
  if (monthStart === undefined) {
    const order = getNumberOrder(text, locale).join(', ');
    return { error: `There is no month ${month}. The order is ${order}.` };
  }
  const dayCount = getDayOfMonth(getMonthEnd(monthStart));
  if (day < 1 || day > dayCount) {
    const monthName = formatDay(monthStart, locale, 'monthAndYear');
    return { error: `${monthName} has no day ${day}.` };
  }
  return { day: joinParts(year, month, day) };
}
