import { useState } from 'react';
import { controls } from '../demo/controls';
import { Icon } from './Icon';
import { explain, tellOffice } from './standIn';

/** Resets the stand-in. The phone follows, as it does after any restart. */
export function StartAgain({ onDone }: { onDone(): void }) {
  const [isAsking, setAsking] = useState(false);

  async function reset() {
    setAsking(false);
    const done = () => 'The demo has started again.';
    controls.notice.set(await tellOffice('reset').then(done, explain));
    onDone();
  }

  return (
    <footer>
      <p>{isAsking ? 'Erase all that you did?' : 'All people are made up.'}</p>
      <button className="quiet" onClick={() => setAsking(!isAsking)}>
        {!isAsking && <Icon name="restart" />} {isAsking ? 'Cancel' : 'Start again'}
      </button>
      {isAsking && (
        <button className="destructive" onClick={reset}>
          Erase
        </button>
      )}
    </footer>
  );
}
