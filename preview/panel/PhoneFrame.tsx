import { controls } from '../demo/controls';
import { useControl } from '../demo/useControl';
import { Icon } from './Icon';
import { SIGNALS } from './SignalCard';

/** A frame gives the app a phone's window size, and keeps the panel's keys from it. */
export function PhoneFrame() {
  const signal = useControl(controls.signal) ?? 'good';
  return (
    <div className="phone">
      <div aria-hidden className="status-bar" data-signal={signal}>
        {signal !== 'good' && SIGNALS[signal].name}
        <Icon name={SIGNALS[signal].icon} />
      </div>
      <iframe title="The phone" src="/?phone" />
    </div>
  );
}
