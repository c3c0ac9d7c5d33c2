/** One caught error. It holds no free text, since a message may quote a recipient's data. */
export interface Report {
  /** What the app was doing, such as `storage.write`. */
  place: string;
  cause: string;
}

const listeners = new Set<(report: Report) => void>();

/** Every caught error comes here. */
export function report(place: string, error: unknown): void {
  const cause = error instanceof Error ? error.name : typeof error;
  listeners.forEach((listener) => listener({ place, cause }));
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
