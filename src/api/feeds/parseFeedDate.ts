import dayjs from 'dayjs';

const RFC_822_PATTERN = /(\d\d?) ([a-z]{3})[a-z]* (\d{4}|\d\d) (\d\d?):(\d\d)(?::(\d\d))? ?(\S*)/i;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const OFFSET_HOURS_BY_ZONE: Record<string, number | undefined> = {
  PST: -8,
  PDT: -7,
  MST: -7,
  MDT: -6,
  CST: -6,
  CDT: -5,
  EST: -5,
  EDT: -4,
  BST: 1,
  CET: 1,
  CEST: 2,
};

function parseOffsetMinutes(zone: string): number {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)/.exec(zone) ?? [];
  return sign
    ? Number(sign + hours) * 60 + Number(sign + minutes)
    : (OFFSET_HOURS_BY_ZONE[zone] ?? 0) * 60;
}

/** Returns epoch milliseconds. `Date.parse` is specified for few of RFC 822's variants. */
export function parseFeedDate(text: string): number | null {
  const [, day, month = '', year, hours, minutes, seconds = 0, zone] =
    RFC_822_PATTERN.exec(text) ?? [];
  const monthIndex = MONTH_NAMES.indexOf(month.toLowerCase());
  if (monthIndex === -1) {
    return dayjs(text).valueOf() || null;
  }
  const utcMinutes = Number(minutes) - parseOffsetMinutes(zone);
  return Date.UTC(
    Number(year.padStart(4, '20')),
    monthIndex,
    Number(day),
    Number(hours),
    utcMinutes,
    Number(seconds),
  );
}
