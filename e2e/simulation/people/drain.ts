import { needsCorrection, type Action } from '../../../src/utils/domain/queue/action';
import { insist } from '../ledger/violation';
import { MINUTE, SECOND } from '../world/world';
import type { Gestures, Post } from './gestures';

/** The longest pause after a 429, the longest that an upload may hang, and time to send a long queue. */
const DRAIN_TIME = 18 * MINUTE;

/** It takes no tap, whatever NetInfo last said. */
export async function letQueueDrain(hands: Gestures<Post> & { screen: { queue: Action[] } }) {
  const { world } = hands.stage;
  const deadline = world.now + DRAIN_TIME;
  for (;;) {
    const { queue } = hands.screen;
    const [first] = queue;
    if (!first || hands.session.needsSignIn) return;
    const opening = queue.find(({ kind }) => kind === 'openDay');
    if ([first, opening ?? first].some(needsCorrection)) return;
    insist(world.now < deadline, () => `${first.kind} ${first.id} is not sent without a tap`);
    await hands.wait(5 * SECOND);
  }
}
