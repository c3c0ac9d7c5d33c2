import { useState, type ComponentProps } from 'react';
import { Button } from '../../components/Button';
import { afterPaint } from '../../utils/device/afterPaint';

interface Props extends Omit<ComponentProps<typeof Button>, 'busy' | 'onPress'> {
  onPress: () => Promise<unknown>;
}

/** For work on the whole route, which holds up all drawing. The button first shows that it is busy. */
export function SlowButton({ onPress, ...button }: Props) {
  const [isBusy, setIsBusy] = useState(false);

  function begin() {
    setIsBusy(true);
    afterPaint(() => void onPress().finally(() => setIsBusy(false)));
  }

  return <Button {...button} busy={isBusy} onPress={begin} />;
}
