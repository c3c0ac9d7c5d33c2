/** 16, 16h, 16:30, 16.30, 16,30, 16h30, 1630, 4 pm, with or without a word such as "posle" before. */
const TIME =
  /^(?:(?:u|oko|od|iza|nakon|posle|poslije|at|around|after|from) ?)?(\d\d?)(?: ?[:.,h]? ?(\d\d))?\.? ?(?:([ap])\.?m\.?|h|č|sat[ai]?)?$/u;
/** Nobody delivers before this hour, so "at 4" is in the afternoon. */
const FIRST_HOUR = 7;

/** A time as people type it, as `HH:mm`. Null if it is none. */
export function parseTimeOfDay(text: string): string | null {
  const typed = text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  const [, digits, minutes = '00', half] = TIME.exec(typed) ?? [];
  const said = Number(digits);
  if (!digits || said > (half ? 12 : 23) || Number(minutes) > 59) return null;

  const isAfternoon = half ? half === 'p' : said < FIRST_HOUR && !digits.startsWith('0');
  const hour = (half ? said % 12 : said) + (isAfternoon ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
