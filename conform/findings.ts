import { ADDITIONS, type AdditionName } from '../server/contract/additions';
import type { Result } from './caller';
import { explain } from './explain';

/** Where one thing is checked twice, the earlier in this list stands. */
const HEADINGS = {
  missing: 'Required and missing',
  absent: 'Optional and absent',
  met: 'Required and present',
  offered: 'Optional and present',
  unchecked: 'Not checked',
};

type Verdict = keyof typeof HEADINGS;

const PRECEDENCE = Object.keys(HEADINGS);
const PRINTED: Verdict[] = ['met', 'offered', 'unchecked', 'absent', 'missing'];

/** What is wrong, or nothing. */
type Problem = string | false | null | undefined;

/** All that the checks have found, each thing once. */
export class Findings {
  private byTitle = new Map<string, { verdict: Verdict; note?: string }>();
  private secrets: string[] = [];

  private add(title: string, verdict: Verdict, note?: string) {
    const known = this.byTitle.get(title);
    if (known && PRECEDENCE.indexOf(known.verdict) <= PRECEDENCE.indexOf(verdict)) return;
    this.byTitle.set(title, { verdict, note });
  }

  /** Keeps a password or a token out of the report, should the platform quote it. */
  keepSecret(secret: string) {
    this.secrets.push(secret);
  }

  explain(result: Result): string {
    return explain(result, (words) =>
      this.secrets
        .reduce((text, secret) => text.replaceAll(secret, '***'), words)
        // A long message arrives cut, perhaps in the middle of a secret.
        .replace(/\S*…$/, '…'),
    );
  }

  require(title: string, problem: Problem) {
    this.add(title, problem ? 'missing' : 'met', problem || undefined);
  }

  /** Requires a success, and that `judge` finds no problem in what the app read from it. */
  requireSuccess<T>(
    title: string,
    result: Result<T>,
    judge?: (data: T) => Problem,
  ): result is Result<T> & { ok: true } {
    this.require(title, result.ok ? judge?.(result.data) : this.explain(result));
    return result.ok;
  }

  /** Requires this answer of a request that ought to be refused. */
  requireRefusal(title: string, result: Result, isRight: boolean) {
    this.require(title, !isRight && this.explain(result));
  }

  option(name: AdditionName, isOffered: boolean) {
    const { what, buys } = ADDITIONS[name];
    this.add(what, isOffered ? 'offered' : 'absent', isOffered ? undefined : buys);
  }

  skip(title: string, why?: string) {
    this.add(title, 'unchecked', why);
  }

  count = (verdict: Verdict) => this.all(verdict).length;

  private all = (verdict: Verdict) =>
    [...this.byTitle].filter(([, found]) => found.verdict === verdict);

  /** What is missing comes last, where a terminal leaves it in view. */
  lines(): string[] {
    return PRINTED.filter(this.count).flatMap((verdict) => [
      '',
      `${HEADINGS[verdict]}:`,
      ...this.all(verdict).flatMap(([title, { note }]) => [
        `  - ${title}`,
        ...(note ? [`      ${note}`] : []),
      ]),
    ]);
  }
}
