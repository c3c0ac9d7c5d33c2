import { ADDITIONS } from '../server/contract/additions';
import { ROLES, type Role } from '../src/utils/domain/model';
import { CannotCheck } from './caller';
import { workADay } from './day';
import { Findings } from './findings';
import { chooseStops, type Stop } from './outcomes';
import { checkBatches, checkDay, checkRoute } from './reads';
import { readRoute, signIn, type Session } from './session';
import { readSettings, USAGE, type Environment, type Settings } from './settings';
import { closeBatch, receiveParcels } from './warehouse';

const EXIT = { fit: 0, missing: 1, cannotCheck: 2 };

type Print = (line: string) => void;
type Sessions = Partial<Record<Role, Session>>;

function plan({ courier, operator }: Sessions, stops: Stop[], { reassigned, batch }: Settings) {
  const asCourier = [
    "opens the courier's day, or uses the open one",
    ...stops.map(({ shipment, outcome }) => `records ${shipment.trackingNumber} as ${outcome}`),
    'reopens that delivery and records it again, if the platform offers `reopenings`',
    'uploads small photos and leaves an expense of 1.50',
    'settles the day, and tries that first with takings that are one cent too high',
    ...(reassigned ? [`tries to record ${reassigned} as returned_to_warehouse`] : []),
  ];
  const asOperator = [
    'creates two shipments for "Conformance check", and receives one',
    ...(batch ? [`closes the batch ${batch}, with all its parcels scanned`] : []),
  ];
  return [
    '\nThis run changes the platform. It:',
    ...[...(courier ? asCourier : []), ...(operator ? asOperator : [])].map(
      (step) => `  - ${step}`,
    ),
    'It also repeats each write, and sends some that ought to be refused. A lax platform keeps those.',
  ];
}

async function checkWrites(sessions: Sessions, settings: Settings, print: Print) {
  const { courier, operator } = sessions;
  const route = courier && (await readRoute(courier.call));
  const stops = chooseStops(route?.ok ? route.data.shipments : []);
  plan(sessions, stops, settings).forEach((line) => print(line));

  if (courier) await workADay(courier, stops, settings.reassigned);
  if (!operator) return;
  await receiveParcels(operator, stops[0]?.shipment.trackingNumber);
  await closeBatch(operator, settings.batch);
}

async function check(settings: Settings, findings: Findings, print: Print) {
  const sessions: Sessions = {};
  for (const role of ROLES) {
    const account = settings.accounts.find((one) => one.role === role);
    if (account) sessions[role] = await signIn(settings.apiUrl, account, findings);
    if (sessions[role]) continue;
    findings.skip(
      `The ${role}'s routes`,
      account ? 'Signing in failed.' : `Name a test account with --${role}.`,
    );
  }
  const { courier, operator } = sessions;
  if (!courier && !operator) return;
  if (courier) {
    await checkRoute(courier);
    await checkDay(courier, { isOnlyLook: !settings.write });
  }
  if (operator) await checkBatches(operator);

  if (settings.write) await checkWrites(sessions, settings, print);
  else findings.skip('All writes', 'Run again with --write, on test accounts.');
  for (const { what } of Object.values(ADDITIONS)) {
    findings.skip(what, settings.write ? 'This run gave no occasion for it.' : undefined);
  }
}

/** The whole command. Resolves to its exit code. */
export async function conform(args: string[], environment: Environment, printRaw: Print) {
  // A platform's words could otherwise steer the terminal.
  const print: Print = (line) => printRaw(line.replace(/(?!\n)\p{Cc}/gu, ' '));
  let settings: Settings | null;
  try {
    settings = readSettings(args, environment);
  } catch (error) {
    print(`${(error as Error).message}\n\n${USAGE}`);
    return EXIT.cannotCheck;
  }
  if (!settings) {
    print(USAGE);
    return EXIT.fit;
  }

  const emails = settings.accounts.map(({ email }) => email).join(' and ');
  print(`Checking ${settings.apiUrl} as ${emails}${settings.write ? '' : ', changing nothing'}.`);
  const findings = new Findings();
  const stop = await check(settings, findings, print).catch((error: unknown) => {
    if (error instanceof CannotCheck) return error.message;
    throw error;
  });
  findings.lines().forEach((line) => print(line));

  const missing = findings.count('missing');
  if (stop) print(`\nThe check could not finish. ${stop}`);
  else if (missing)
    print(`\nThe app is not ready to run on this platform. Required and missing: ${missing}.`);
  else
    print(
      `\nOf what was checked, nothing required is missing. Optional and absent: ${findings.count('absent')}.`,
    );
  if (missing) return EXIT.missing;
  return stop ? EXIT.cannotCheck : EXIT.fit;
}
