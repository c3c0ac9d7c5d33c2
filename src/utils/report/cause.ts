import * as z from 'zod';

/** A message may quote a recipient's data, so it is only ever matched against these. */
const KNOWN_CAUSES: [cause: string, sign: RegExp][] = [
  ['disk full', /disk (is )?full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i],
  ['value too large', /row too big|blob too big|SQLITE_TOOBIG|too many SQL variables/i],
  ['database damaged', /SQLITE_CORRUPT|image is malformed|not a database/i],
  ['database busy', /SQLITE_BUSY|database is locked/i],
  ['disk error', /SQLITE_IOERR|I\/O error|\bEIO\b/i],
  ['no such file', /ENOENT|no such file/i],
  ['not permitted', /EACCES|EPERM|permission|not permitted/i],
  ['phone locked', /interaction is not allowed|not authenticated/i],
  ['out of memory', /out of memory|OutOfMemory/i],
  ['certificate', /certificate|CertPath|\bSSL|\bTLS/i],
  ['cleartext forbidden', /cleartext|App Transport Security/i],
  ['unknown host', /resolve host|hostname could not be found|ENOTFOUND/i],
  ['cannot connect', /failed to connect|could not connect|ECONNREFUSED/i],
  ['connection lost', /connection (reset|abort|was lost)|unexpected end of stream|ECONNRESET/i],
  ['timed out', /timed? ?out/i],
  ['no network', /network request failed|failed to fetch|fetch failed|appears to be offline/i],
  ['missing value', /of (undefined|null)\b/],
  ['not a function', /is not a function/],
  ['not JSON', /JSON/],
];

// Letters alone, or a short number: neither fits a tracking number, a phone, an email or a URL.
const NAME = /^[A-Za-z]{0,40}(Error|Exception)$/;
const CODE = /^(E[A-Z]{2,20}|[A-Z]+(_[A-Z]+){1,6}|[a-z]+([_/-][a-z]+){1,6}|-?\d{1,5})$/;
const FIELD = /^[a-z][A-Za-z]{0,30}$/;

const ifLike = (pattern: RegExp, value: unknown) =>
  (typeof value === 'string' || typeof value === 'number') && pattern.test(String(value))
    ? String(value)
    : undefined;

/** Indexes are left out, so that a fault in many entries is one line of the log. */
function fieldsOf({ issues }: z.core.$ZodError): string {
  const fields = issues.slice(0, 3).map(({ path, code }) => {
    const keys = path.map((key) => ifLike(FIELD, key) ?? '*');
    return `${keys.join('.') || '$'} ${code}`;
  });
  return [...new Set(fields)].join(', ');
}

/** What went wrong, in words that cannot be personal. */
export function causeOf(error: unknown): string {
  if (error instanceof z.core.$ZodError) return `ZodError: ${fieldsOf(error)}`;
  // Native modules also reject with plain objects and strings.
  const isObject = typeof error === 'object' && error !== null;
  const facts: { name?: unknown; code?: unknown; message?: unknown } = isObject
    ? error
    : { message: error };
  const name = ifLike(NAME, facts.name) ?? (error instanceof Error ? 'Error' : typeof error);
  const code = ifLike(CODE, facts.code);
  const signs = [code, name, facts.message].filter((sign) => typeof sign === 'string').join(' ');
  const known = KNOWN_CAUSES.find(([, sign]) => sign.test(signs))?.[0];
  return [name, code].filter(Boolean).join(' ') + (known ? `: ${known}` : '');
}
