import { MINUTE, SECOND, type World } from './world';

/** The odds at each opportunity, in a run where the fault is at its usual strength. */
const ODDS = {
  kill: 0.002,
  killWhileWriting: 0.01,
  failedWrite: 0.03,
  failedRead: 0.04,
  failedKeychain: 0.08,
  slowDisk: 0.03,
  lostPhoto: 0.1,
  clockJump: 0.2,
  lyingNetInfo: 0.25,
  repliesStop: 0.25,
  slowUpload: 0.15,
  hungUpload: 0.08,
  expiredToken: 0.01,
  refusal: 0.08,
  refusedSettlement: 0.1,
  officeChange: 0.3,
  doubleTap: 0.2,
  signOut: 0.3,
  swipeAway: 0.3,
};

export type Fault = keyof typeof ODDS;

/** What becomes of a request, by the state of the network. */
const FATES = {
  clear: { answered: 1 },
  patchy: {
    answered: 24,
    unreachable: 2,
    swallowed: 1,
    arrivesLate: 2,
    replyLate: 4,
    replyLost: 3,
    replyCut: 1,
    serverError: 2,
    throttled: 1,
    gatewayError: 1,
    loginPage: 2,
  },
  slow: { answered: 1, replyLate: 1 },
  noSignal: { unreachable: 1 },
  oneWay: { replyLost: 6, gatewayError: 3, arrivesLate: 3, replyCut: 1, answered: 2 },
  outage: { serverError: 3, throttled: 1 },
  hotelWifi: { loginPage: 1 },
};

type Weather = keyof typeof FATES;
export type Fate = keyof typeof FATES.patchy;

/**
 * Decides what goes wrong. Each run turns some faults off and others up, since a mix of all of
 * them at one strength never gets far enough to reach the rarer states.
 */
export class Faults {
  weather: Weather = 'clear';
  diskFull = false;
  stopped = false;
  /** Captures whose files vanished through no fault of the app. */
  readonly lostPhotos = new Set<string>();
  /** Shipments that the office has finalised, reassigned or sent out again. */
  readonly movedParcels = new Set<string>();

  private readonly strength = new Map<string, number>();

  constructor(private readonly world: World) {
    const { random } = world;
    for (const fault of Object.keys(ODDS)) this.strength.set(fault, random.oneOf([0, 1, 1, 3]));

    const some = () => random.oneOf([0, 1, 3]);
    const climate = {
      clear: 2,
      patchy: 1 + some(),
      slow: some(),
      noSignal: some(),
      oneWay: some(),
      outage: random.between(0, 1),
      hotelWifi: random.between(0, 1),
    };
    world.every(10 * SECOND, 3 * MINUTE, () => {
      if (this.stopped) return;
      this.weather = random.weighted(climate);
      this.diskFull = this.strikes('failedWrite');
      world.note(`network: ${this.weather}${this.diskFull ? ', and the disk is full' : ''}`);
    });
  }

  ruleOut(...faults: Fault[]) {
    for (const fault of faults) this.strength.delete(fault);
  }

  strikes(fault: Fault): boolean {
    return !this.stopped && this.world.random.chance(ODDS[fault] * (this.strength.get(fault) ?? 0));
  }

  /** The worst moment for replies to stop is just as a settlement or a closing leaves. */
  temptFate() {
    if (!this.strikes('repliesStop')) return;
    this.weather = 'oneWay';
    this.world.note('network: oneWay');
  }

  fateOfRequest(): Fate {
    return this.world.random.weighted<Fate>(FATES[this.weather]);
  }

  stop() {
    this.stopped = true;
    this.weather = 'clear';
    this.diskFull = false;
    this.world.note('faults stop');
  }
}
