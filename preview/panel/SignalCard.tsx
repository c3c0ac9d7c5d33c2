import type { IconName } from '../../src/components/Icon';
import { controls, type Signal } from '../demo/controls';
import { useControl } from '../demo/useControl';
import { Card } from './Card';
import { Icon } from './Icon';

export const SIGNALS: Record<Signal, { name: string; icon: IconName }> = {
  good: { name: 'Good', icon: 'network-strength-4' },
  slow: { name: 'Slow', icon: 'network-strength-1' },
  none: { name: 'No signal', icon: 'network-strength-off-outline' },
};

export function SignalCard() {
  const chosen = useControl(controls.signal) ?? 'good';
  return (
    <Card title="Signal" className="signal">
      <div role="radiogroup" aria-label="Signal" className="segments">
        {Object.entries(SIGNALS).map(([signal, { name, icon }]) => (
          <label key={signal}>
            <input
              type="radio"
              name="signal"
              value={signal}
              checked={signal === chosen}
              onChange={() => controls.signal.set(signal as Signal)}
            />
            <Icon name={icon} /> {name}
          </label>
        ))}
      </div>
    </Card>
  );
}
