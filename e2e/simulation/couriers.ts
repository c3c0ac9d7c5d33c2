import { demoPlatform } from '../../server/demo/companies';
import type { Mode } from '../../server/platform/state';
import { Ledger } from './ledger/ledger';
import { ScreenAudit } from './ledger/screenAudit';
import { View } from './ledger/view';
import { WireAudit } from './ledger/wireAudit';
import { finish } from './people/finish';
import type { Stage } from './people/hands';
import { COURIERS, staffOffice } from './people/office';
import { work } from './people/work';
import { play, type Result } from './play';
import { describePlot, drawPlot } from './plot';
import { Disk } from './world/disk';
import { Faults } from './world/faults';
import { Gateway } from './world/gateway';
import { Mishaps } from './world/mishaps';
import { Network } from './world/network';
import { Phone } from './world/phone';
import { World } from './world/world';

/** A route that takes more than one page of storage is slow to play, so few seeds have one. */
const LONG_ROUTE_EVERY = 100;
const PAGE = 200;

/** Two couriers share a phone, or one has two phones: days of work under faults, then calm. */
export async function playCouriers(seed: number, mode: Mode): Promise<Result> {
  const world = new World(seed);
  const plot = drawPlot(world.random, mode);
  world.note(`plot: ${describePlot(plot)}`);
  const faults = new Faults(world);
  if (plot.isBlindPair) faults.ruleOut('clockJump', 'refusedSettlement');
  const platform = demoPlatform(
    { now: () => world.date, newId: world.newId },
    {
      routeSize: world.random.between(3, 8) + (seed % LONG_ROUTE_EVERY === 1 ? PAGE : 0),
      mode,
      withoutRealisticDay: true,
    },
  );
  const users = plot.secondPhone ? ([COURIERS[0]] as const) : COURIERS;
  const ledgers = users.map((courier) => new Ledger(courier, platform));
  const mishaps = new Mishaps(world, faults, platform, plot);
  const wiretap = new WireAudit(world, faults, ledgers, platform, mishaps);
  const network = new Network(world, faults, new Gateway(world, faults, platform, wiretap));
  staffOffice(world, faults, platform);

  function handOut(name: string): Stage {
    const phone = new Phone(name, world, faults, new Disk(world, faults), network);
    const views = ledgers.map((ledger) => new View(name, ledger, platform, mishaps));
    const audit = new ScreenAudit(world, faults, phone, views);
    return { world, faults, phone, users, plot, platform, audit, ledgers };
  }
  const stages = [handOut('A'), ...(plot.secondPhone ? [handOut('B')] : [])] as const;

  async function story() {
    const last = await work(stages);
    faults.stop();
    mishaps.catchUp();
    await finish(last, stages);
  }
  const failure = await play(world, story, () => stages.forEach(({ audit }) => audit.check()));
  for (const { givenUp } of ledgers.flatMap((ledger) => ledger.ofKind('reopening'))) {
    if (givenUp) world.count(`Reopen ${givenUp}`);
  }
  return {
    actions: ledgers.flatMap(({ entries }) => entries).length,
    kills: stages.reduce((kills, { phone }) => kills + phone.kills, 0),
    moves: world.moves,
    trace: world.trace,
    wasCutShort: world.wasCutShort,
    failure: failure && `${failure} (${describePlot(plot)})`,
  };
}
