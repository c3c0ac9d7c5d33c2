import * as z from 'zod';

const MAX_LOG_ENTRIES = 100;

const logEntry = z.object({
  place: z.string().max(200),
  cause: z.string().max(400),
  count: z.int().min(1),
  firstAt: z.iso.datetime(),
  lastAt: z.iso.datetime(),
});

/** One cause in one place, however often it happened. */
export type LogEntry = z.output<typeof logEntry>;

/** The most recent last. */
let entries: LogEntry[] = [];

export function addToLog(entry: LogEntry): void {
  const earlier = entries.find(
    ({ place, cause }) => place === entry.place && cause === entry.cause,
  );
  const folded = earlier
    ? { ...entry, count: earlier.count + entry.count, firstAt: earlier.firstAt }
    : entry;
  entries = [...entries.filter((other) => other !== earlier), folded].slice(-MAX_LOG_ENTRIES);
}

/** Plain JSON, for storing. */
export const logEntries = (): readonly LogEntry[] => entries;

/**
 * Puts what `logEntries` gave in an earlier run before this run's entries, and skips what is
 * damaged. An entry that the log already holds is not counted twice.
 */
export function restoreLog(stored: unknown): void {
  const recent = entries;
  const isHeld = ({ place, cause, firstAt }: LogEntry) =>
    recent.some((held) => held.place === place && held.cause === cause && held.firstAt === firstAt);
  const earlier = (Array.isArray(stored) ? stored : [])
    .flatMap((entry) => logEntry.safeParse(entry).data ?? [])
    .filter((entry) => !isHeld(entry));
  entries = [];
  [...earlier, ...recent].forEach(addToLog);
}

export function clearLog(): void {
  entries = [];
}

/** The log as text to share, a line for each entry. Empty if nothing has gone wrong. */
export const readLog = (): string =>
  entries
    .map(({ place, cause, count, firstAt, lastAt }) => {
      const repeats = count > 1 ? ` (${count} times since ${firstAt})` : '';
      return `${lastAt} ${place}: ${cause}${repeats}`;
    })
    .join('\n');
