import logo from '../../assets/icon.svg?url';
import { WIDE } from '../demo/layout';
import { Notice } from '../demo/Notice';
import { useControl } from '../demo/useControl';
import { Accounts } from './Accounts';
import { Arrivals } from './Arrivals';
import { CameraCard } from './CameraCard';
import { Icon } from './Icon';
import { OfficeCard } from './OfficeCard';
import { PhoneFrame } from './PhoneFrame';
import { SignalCard } from './SignalCard';
import { StartAgain } from './StartAgain';
import { useDesk } from './useDesk';

const wideScreen = {
  get: () => WIDE.matches,
  subscribe(listener: () => void) {
    WIDE.addEventListener('change', listener);
    return () => WIDE.removeEventListener('change', listener);
  },
};

export function Panel() {
  const isWide = useControl(wideScreen);
  const { desk, run, isUnreachable, refresh } = useDesk();

  return (
    <>
      <div className="people">
        <header>
          <img src={logo} alt="" />
          <div>
            <h1>Uručeno</h1>
            <p>No delivery lost, no cent miscounted</p>
          </div>
        </header>
        <Notice />
        <Accounts isBesidePhone={isWide} />
        <StartAgain onDone={refresh} />
      </div>
      {isWide && <PhoneFrame />}
      <div className="world">
        {isUnreachable && (
          <p className="problem" role="alert">
            The demo office is not answering. Is <code>npm run demo</code> still running?
          </p>
        )}
        <SignalCard />
        <CameraCard labels={desk.labels} />
        <OfficeCard key={run} desk={desk} onDone={refresh} />
        <Arrivals arrivals={desk.arrivals} />
        {!isWide && <p>The phone sends only while its page is open, here or in another tab.</p>}
      </div>
      {!isWide && (
        <a className="to-phone" href="/">
          <Icon name="cellphone" /> Go to the phone
        </a>
      )}
    </>
  );
}
