/** A platform's address as someone typed it, without its trailing slash. Throws if it is not one. */
export function readApiUrl(typed: string): string {
  const url = URL.canParse(typed) ? new URL(typed) : undefined;
  if (
    !url ||
    !/^https?:$/.test(url.protocol) ||
    url.username ||
    url.password ||
    url.search ||
    url.hash
  ) {
    // What was typed is left out, since it may hold a password.
    throw new Error(
      "Expected the API's address, such as https://platform.example/api, with no user, password or query.",
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** Node's `fetch` says only "fetch failed", and keeps the reason in `cause`. */
export function whyUnreachable(error: unknown): string {
  const { cause } = error as { cause?: { code?: string; message?: string } };
  return cause?.message?.trim() || cause?.code || String(error);
}
