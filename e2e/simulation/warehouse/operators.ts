import { demoPlatform } from '../../../server/demo/companies';
import type { Mode } from '../../../server/platform/state';
import { play, type Result } from '../play';
import { Disk } from '../world/disk';
import { Faults } from '../world/faults';
import { Gateway } from '../world/gateway';
import { Network } from '../world/network';
import { Phone } from '../world/phone';
import { MINUTE, World } from '../world/world';
import { checkEnd } from './ledger/checkEnd';
import { Ledger } from './ledger/ledger';
import { ScreenAudit } from './ledger/screenAudit';
import { Stock } from './ledger/stock';
import { WireAudit } from './ledger/wireAudit';
import { finish, letDaysPass, lookAtResults } from './people/finish';
import { Hands, type Station } from './people/hands';
import { staffOffice } from './people/office';
import { work } from './people/work';

const OPERATORS = ['operator', 'operator2'] as const;
/** Who signs in on each phone. Now and then a courier borrows one. */
const ONE_PHONE: Station['users'][] = [[...OPERATORS, ...OPERATORS, 'courier']];
const TWO_PHONES: Station['users'][] = OPERATORS.map((operator) => [operator]);

/** Beyond any seed of the command line, so that both runs of a seed meet different faults. */
const SEED_OFFSET = 2 ** 31;

/** A whole truck is slow to play, so few seeds have one. */
const TRUCK_EVERY = 50;

/** Two operators work on the same parcels and batches under faults, and then in calm. */
export async function playOperators(seed: number, mode: Mode): Promise<Result> {
  const world = new World(seed + SEED_OFFSET);
  const faults = new Faults(world);
  const platform = demoPlatform(
    { now: () => world.date, newId: world.newId },
    { routeSize: 1, mode, withoutRealisticDay: true },
  );
  const stock = new Stock(world, platform);
  const ledgers = OPERATORS.map((operator) => new Ledger(operator, (move) => world.count(move)));
  const gateway = new Gateway(world, faults, platform, new WireAudit(ledgers, stock));
  const network = new Network(world, faults, gateway);
  staffOffice(world, faults, platform, stock, seed % TRUCK_EVERY === 2);
  if (world.random.chance(0.4)) {
    world.every(MINUTE / 2, 4 * MINUTE, () => {
      if (!faults.stopped) world.skipNights(world.random.oneOf([1, 1, 3]));
    });
  }

  const crews = world.random.chance(0.5) ? ONE_PHONE : TWO_PHONES;
  const stations = crews.map((users, index): Station => {
    const disk = new Disk(world, faults);
    const phone = new Phone(`phone${index + 1}`, world, faults, disk, network);
    const own = ledgers.filter(({ operator }) => users.includes(operator));
    const audit = new ScreenAudit(world, phone, own, stock);
    return { world, faults, phone, users, disk, audit, stock, ledgers: own };
  });

  async function story() {
    const moves = Math.ceil(world.random.between(20, 50) / stations.length);
    await Promise.all(stations.map((station) => work(station, moves)));
    faults.stop();
    await Promise.all(stations.map(finish));
    const everyone = stations.map((station) => new Hands(station));
    await Promise.all(everyone.map(lookAtResults));
    await letDaysPass(world, everyone);
    checkEnd(ledgers, stock);
  }
  const failure = await play(world, story, () => stations.forEach(({ audit }) => audit.check()));
  return {
    actions: ledgers.flatMap(({ entries }) => entries).length,
    kills: stations.reduce((kills, { phone }) => kills + phone.kills, 0),
    moves: world.moves,
    trace: world.trace,
    wasCutShort: world.wasCutShort,
    failure,
  };
}
