import { demoPlatform } from '../../server/demo/companies';
import { Ledger } from './ledger/ledger';
import { ScreenAudit } from './ledger/screenAudit';
import { insist, Violation } from './ledger/violation';
import { WireAudit } from './ledger/wireAudit';
import { finish } from './people/finish';
import type { Stage } from './people/hands';
import { COURIERS, staffOffice } from './people/office';
import { work } from './people/work';
import { Disk } from './world/disk';
import { Faults } from './world/faults';
import { Network } from './world/network';
import { Phone } from './world/phone';
import { World } from './world/world';

/** A run takes a few thousand. More means that something spins. */
const MAX_STEPS = 100_000;

export interface Run {
  seed: number;
  actions: number;
  kills: number;
  trace: string[];
  failure?: string;
}

/** Plays one seed: days of work under faults, then calm, with every step checked. */
export async function simulate(seed: number): Promise<Run> {
  const world = new World(seed);
  const faults = new Faults(world);
  const platform = demoPlatform(
    { now: () => world.now, newId: world.newId },
    { routeSize: world.random.between(3, 8) },
  );
  const ledgers = COURIERS.map((courier) => new Ledger(courier));
  const disk = new Disk(world, faults);
  const network = new Network(world, faults, platform, new WireAudit(ledgers, platform));
  const phone = new Phone(world, faults, disk, network);
  const audit = new ScreenAudit(world, phone, disk, ledgers, platform);
  const stage: Stage = { world, faults, phone, disk, audit, ledgers };
  staffOffice(world, faults, platform);

  let over = false;
  let failure: string | undefined;
  function fail(error: unknown) {
    const stack = error instanceof Error ? error.stack : undefined;
    failure ??= error instanceof Violation ? error.message : (stack ?? String(error));
    over = true;
  }

  // The sync loop runs unawaited, so this is the only sign of its crash.
  process.on('unhandledRejection', fail);
  work(stage)
    .then(() => finish(stage))
    .then(() => (over = true), fail);
  try {
    for (let steps = 0; !over; steps++) {
      insist(steps < MAX_STEPS, () => 'the app never comes to rest');
      await world.step();
      audit.check();
    }
  } catch (error) {
    fail(error);
  }
  process.off('unhandledRejection', fail);

  const actions = ledgers.flatMap(({ entries }) => entries).length;
  return { seed, actions, kills: phone.kills, trace: world.trace, failure };
}
