import { useRef, useState } from 'react';
import type { Desk } from '../../server/demo/protocol';
import { report } from '../../src/utils/report';
import { controls, type View } from '../demo/controls';
import { useControl } from '../demo/useControl';
import { useAccount } from './people';
import { Card } from './Card';
import { Icon } from './Icon';
import { THINGS_TO_TRY } from './thingsToTry';
import { doorstepView, fileView, labelView } from './views';

const TABLE: View = { kind: 'table' };

export function CameraCard({ labels }: Pick<Desk, 'labels'>) {
  const view = useControl(controls.view) ?? TABLE;
  const userId = useAccount().account?.user.id ?? '';
  const [problem, setProblem] = useState('');
  const latest = useRef<unknown>(null);
  const filePicker = useRef<HTMLInputElement>(null);

  async function holdUp(coming: View | Promise<View>, ifItFails = 'That could not be held up.') {
    latest.current = coming;
    setProblem('');
    try {
      const next = await coming;
      if (latest.current === coming) controls.view.set(next);
    } catch (error) {
      report('demo.holdUp', error);
      setProblem(ifItFails);
    }
  }

  function holdUpLabel(number?: string) {
    if (!number) return holdUp(TABLE);
    controls.lastLabel.set(number);
    return holdUp(labelView(number));
  }

  /** By number, since a parcel moves to another group once it is scanned. */
  function nextNumber() {
    const numbers = labels.flatMap(([, all]) => all.map((one) => one.trackingNumber)).sort();
    const last = controls.lastLabel.get();
    const next = last ? numbers.find((one) => one > last) : THINGS_TO_TRY[userId]?.firstLabel;
    return next ?? numbers[0];
  }

  function holdUpFile(picker: HTMLInputElement) {
    const [file] = picker.files ?? [];
    if (file) void holdUp(fileView(file), `${file.name} is not a picture that this browser reads.`);
    picker.value = '';
  }

  return (
    <Card title="Camera" className="camera">
      <div className="in-view">
        {'image' in view ? (
          <>
            <img src={view.image} alt={`In front of the camera: ${view.name}`} />
            <button aria-label="Take away" title="Take away" onClick={() => holdUp(TABLE)}>
              <Icon name="close" />
            </button>
          </>
        ) : (
          <p>{view.kind === 'webcam' ? 'Your webcam' : 'Nothing held up'}</p>
        )}
      </div>
      <div className="choices">
        <select
          aria-label="Label to hold up"
          value={view.kind === 'label' ? view.name : ''}
          onChange={({ target }) => holdUpLabel(target.value)}
        >
          <option value="">Hold up a label…</option>
          {labels.map(([heading, parcels]) => (
            <optgroup key={heading} label={heading}>
              {parcels.map(({ trackingNumber, recipientName }) => (
                <option key={trackingNumber} value={trackingNumber}>
                  {trackingNumber} · {recipientName}
                </option>
              ))}
            </optgroup>
          ))}
        </select>
        <button onClick={() => holdUpLabel(nextNumber())}>
          <Icon name="barcode" /> Next label
        </button>
        <button aria-pressed={view.kind === 'doorstep'} onClick={() => holdUp(doorstepView())}>
          <Icon name="door" /> Doorstep
        </button>
        <button onClick={() => filePicker.current?.click()}>
          <Icon name="image-outline" /> Picture…
        </button>
        <button
          aria-pressed={view.kind === 'webcam'}
          onClick={() => holdUp(view.kind === 'webcam' ? TABLE : { kind: 'webcam' })}
        >
          <Icon name="webcam" /> Webcam
        </button>
        <input
          hidden
          ref={filePicker}
          type="file"
          accept="image/*"
          onChange={({ target }) => holdUpFile(target)}
        />
      </div>
      {problem && (
        <p className="problem" role="alert">
          {problem}
        </p>
      )}
    </Card>
  );
}
