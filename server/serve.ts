import { DEMO_COMPANY, DEMO_PASSWORD } from './demo/companies';
import { listen } from './listen';
import { MODES } from './platform/state';

const DEFAULT_PORT = 4000;

/** Runs the stand-in from the command line, on `PORT` and `HOST` in `MODE`, and says how to use it. */
export async function serve(site?: string) {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const mode = MODES.find((name) => name === (process.env.MODE || 'full'));
  if (!mode) {
    console.error(`MODE is "${process.env.MODE}". Set it to ${MODES.join(' or ')}.`);
    process.exitCode = 1;
    return;
  }
  try {
    const { url } = await listen({ port, host: process.env.HOST || undefined, site, mode });
    console.log(`
${site ? `  App     ${url}/\n` : ''}  API     ${url}/api${mode === 'plain' ? ' (plain mode)' : ''}
  Labels  ${url}/labels

  Company code "${DEMO_COMPANY}", password "${DEMO_PASSWORD}". All people and numbers are made up.
    courier@example.com    12 shipments and a payout
    courier2@example.com   another courier
    operator@example.com   a warehouse operator, with two batches to check
    operator2@example.com  another operator
    disabled@example.com   a disabled account
`);
  } catch (error) {
    console.error(
      `Cannot listen on port ${process.env.PORT || port}. Set PORT to a free one.\n${error}`,
    );
    process.exitCode = 1;
  }
}
