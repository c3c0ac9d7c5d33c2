import { causeOf } from './cause';
import { addToLog } from './log';

export { causeOf };
export { clearLog, logEntries, readLog, restoreLog, type LogEntry } from './log';

/** One caught error. It holds no free text, since a message may quote a recipient's data. */
export interface Report {
  /** What the app was doing, such as `storage.write`. */
  place: string;
  cause: string;
}

const listeners = new Set<(report: Report) => void>();

/** Every caught error comes here. */
export function report(place: string, error: unknown): void {
  reportCause(place, causeOf(error));
}

/** For a failure that is no exception. The cause is logged as it is, so it must be the app's own words. */
export function reportCause(place: string, cause: string): void {
  record({ place, cause });
  for (const listener of listeners) {
    try {
      listener({ place, cause });
    } catch (error) {
      // Callers report from their own catch blocks, where a throw would escape.
      record({ place: 'report.listener', cause: causeOf(error) });
    }
  }
}

function record(report: Report) {
  const now = new Date().toISOString();
  addToLog({ ...report, count: 1, firstAt: now, lastAt: now });
}

/** For `.catch()`: reports the error, and goes on with the fallback. */
export function reportAs(place: string): (error: unknown) => undefined;
export function reportAs<T>(place: string, fallback: T): (error: unknown) => T;
export function reportAs<T>(place: string, fallback?: T) {
  return (error: unknown) => {
    report(place, error);
    return fallback;
  };
}

export function onReport(listener: (report: Report) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
