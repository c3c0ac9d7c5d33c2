import type { Arrival } from '../../server/demo/protocol';
import { color, tones } from '../../src/components/theme';
import { en } from '../../src/utils/i18n/en';
import { nameOf } from './people';
import { Card } from './Card';
import { describeArrival } from './describeArrival';
import { Icon } from './Icon';
import { photoAddress } from './standIn';

const MOST_SHOWN = 200;

export function Arrivals({ arrivals }: { arrivals: Arrival[] }) {
  return (
    <Card title="Arrived at the office" className="arrivals">
      {/* It may scroll, so a keyboard has to reach it. */}
      <div role="log" aria-label="Arrivals, the newest first" tabIndex={0}>
        {arrivals.slice(0, MOST_SHOWN).map((arrival) => (
          <Row key={arrival.key} arrival={arrival} />
        ))}
        {arrivals.length > MOST_SHOWN && <p>And {arrivals.length - MOST_SHOWN} earlier.</p>}
        {arrivals.length === 0 && (
          <p>
            Nothing yet. What the phone sends appears here. An outcome first waits 8 seconds for
            Undo.
          </p>
        )}
      </div>
    </Card>
  );
}

function Row({ arrival }: { arrival: Arrival }) {
  const { icon, tone, title, details = [], amount, photo } = describeArrival(arrival);
  const { ink, ground } = tones[tone];
  const time = en.hour(new Date(arrival.at).toISOString());
  return (
    <article>
      <span className="badge" style={{ color: color[ink], background: color[ground] }}>
        <Icon name={icon} />
      </span>
      <div>
        <p>
          <b>{title}</b> {amount != null && <b>{en.money(amount)}</b>}
        </p>
        <small>{[time, nameOf(arrival.courierId), ...details].filter(Boolean).join(' · ')}</small>
      </div>
      {photo && (
        <a href={photoAddress(photo)} target="_blank" rel="noreferrer">
          <img src={photoAddress(photo)} alt={`Photo: ${title}`} />
        </a>
      )}
    </article>
  );
}
