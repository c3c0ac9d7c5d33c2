import type { Clock } from '../../../src/utils/device/types';

const TICK_MS = 100;
/** The share of each packet that is not TCP, IP and TLS framing. */
const PAYLOAD_SHARE = 0.95;

export interface Flow {
  size: number;
  sent: number;
  onAdvance?(): void;
}

/** One direction of a link, shared equally by all that flows through it. */
export class Pipe {
  private flows = new Map<Flow, () => void>();

  constructor(
    private readonly clock: Clock,
    public bitsPerSecond = Infinity,
  ) {}

  /** Resolves when the last byte is through. */
  carry(flow: Flow): Promise<void> {
    return new Promise((resolve) => {
      this.flows.set(flow, resolve);
      if (this.bitsPerSecond === Infinity) this.advance();
      else if (this.flows.size === 1) this.tickLater();
    });
  }

  clear() {
    this.flows.clear();
  }

  private tickLater() {
    this.clock.after(TICK_MS, () => {
      this.advance();
      if (this.flows.size > 0) this.tickLater();
    });
  }

  private advance() {
    const bytes = (this.bitsPerSecond / 8) * (TICK_MS / 1000) * PAYLOAD_SHARE;
    const share = Math.floor(bytes / this.flows.size);
    for (const [flow, resolve] of this.flows) {
      flow.sent = Math.min(flow.size, flow.sent + share);
      flow.onAdvance?.();
      if (flow.sent < flow.size) continue;
      this.flows.delete(flow);
      resolve();
    }
  }
}
