import { demoPlatform } from '../../server/demo/companies';
import { Ledger } from './ledger/ledger';
import { ScreenAudit } from './ledger/screenAudit';
import { WireAudit } from './ledger/wireAudit';
import { finish } from './people/finish';
import type { Stage } from './people/hands';
import { COURIERS, staffOffice } from './people/office';
import { work } from './people/work';
import { play, type Result } from './play';
import { Disk } from './world/disk';
import { Faults } from './world/faults';
import { Network } from './world/network';
import { Phone } from './world/phone';
import { World } from './world/world';

/** Two couriers share a phone: days of work under faults, then calm. */
export async function playCouriers(seed: number): Promise<Result> {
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
  const stage: Stage = { world, faults, phone, users: COURIERS, disk, audit, ledgers };
  staffOffice(world, faults, platform);

  const story = () => work(stage).then(() => finish(stage));
  const failure = await play(world, story, () => audit.check());
  const actions = ledgers.flatMap(({ entries }) => entries).length;
  return { actions, kills: phone.kills, trace: world.trace, failure };
}
