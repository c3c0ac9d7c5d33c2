import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { fakeAppState } from '../../../e2e/support/native/appState';
import { hardware, resetHardware } from '../../../e2e/support/native/camera';
import { Camera } from './Camera';
import type { CameraHandle, CameraProps } from './types';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../../e2e/support/native/camera').nitroModules,
);

jest.mock(
  '@sayem314/react-native-keep-awake/NativeKCKeepAwake',
  () => jest.requireActual('../../../e2e/support/native/camera').keepAwake,
);

const setAppState = fakeAppState();
const onError = jest.fn();

const camera = (props?: Partial<CameraProps>) => (
  <Camera active torch={false} onError={onError} {...props} />
);

async function takePhoto() {
  const ref = createRef<CameraHandle>();
  await render(camera({ ref }));
  const uri = await ref.current?.takePhoto();
  return hardware.memory.files.get(new URL(String(uri)).pathname);
}

beforeEach(() => {
  resetHardware();
  jest.replaceProperty(Platform, 'OS', 'ios');
  setAppState('active');
  onError.mockClear();
});

describe('running', () => {
  test('the screen stays on for as long as the camera runs', async () => {
    const { rerender } = await render(camera());
    expect(hardware.keepsScreenOn).toBe(true);
    await rerender(camera({ active: false }));
    expect(hardware.keepsScreenOn).toBe(false);
  });

  test('the camera stops when its screen is not in front', async () => {
    const { rerender } = await render(camera());
    expect(hardware.running).toBe(true);
    await rerender(camera({ active: false }));
    expect(hardware.running).toBe(false);
  });

  test('the camera stops in the background and starts again in front', async () => {
    await render(camera());
    await act(() => setAppState('background'));
    expect(hardware.running).toBe(false);
    await act(() => setAppState('active'));
    expect(hardware.running).toBe(true);
  });

  test('the scanner works again after a photo was taken on a screen above it', async () => {
    const onCodes = jest.fn();
    const screens = (takingPhoto: boolean) => (
      <>
        {camera({ active: !takingPhoto, onCodes })}
        {takingPhoto && camera()}
      </>
    );
    const { rerender } = await render(screens(false));
    await rerender(screens(true));
    await rerender(screens(false));
    hardware.show(['ME1001']);
    expect(onCodes).toHaveBeenCalledWith(['ME1001']);
  });

  test.each(['android', 'ios'] as const)(
    'on %s another app takes the camera and gives it back, with its torch',
    async (os) => {
      jest.replaceProperty(Platform, 'OS', os);
      const onInterruption = jest.fn();
      await render(camera({ torch: true, onInterruption }));
      await act(() => hardware.setTakenByAnotherApp(true));
      expect(onInterruption).toHaveBeenLastCalledWith(true);
      await act(() => hardware.setTakenByAnotherApp(false));
      expect(onInterruption).toHaveBeenLastCalledWith(false);
      expect(hardware.torch).toBe('on');
      expect(onError).not.toHaveBeenCalled();
    },
  );

  test('a camera that cannot start is reported', async () => {
    hardware.broken = true;
    await render(camera());
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('scanning', () => {
  test('only frames with readable codes are reported', async () => {
    const onCodes = jest.fn();
    await render(camera({ onCodes }));
    hardware.show([]);
    hardware.show([undefined]);
    hardware.show([']C1ME1001', undefined, 'ME1002']);
    expect(onCodes.mock.calls).toEqual([[[']C1ME1001', 'ME1002']]]);
    expect(hardware.memory.undisposed.size).toBe(0);
  });

  test.each([
    ['android', 'up'],
    ['android', 'left'],
    ['ios', 'up'],
    ['ios', 'left'],
  ] as const)('on %s held %s, the code nearest the centre comes first', async (os, held) => {
    jest.replaceProperty(Platform, 'OS', os);
    hardware.held = held;
    const onCodes = jest.fn();
    await render(camera({ onCodes }));
    hardware.show([
      { text: 'FAR', x: 0.1, y: 0.9 },
      { text: 'ASIDE', x: 0.85, y: 0.3 },
      { text: 'AIMED', x: 0.5, y: 0.45 },
    ]);
    expect(onCodes).toHaveBeenCalledWith(['AIMED', 'ASIDE', 'FAR']);
  });

  test.each(['ios', 'android'] as const)(
    'on %s a parcel beyond the edge of the view makes way for the one that is shown',
    async (os) => {
      jest.replaceProperty(Platform, 'OS', os);
      const onCodes = jest.fn();
      await render(camera({ onCodes }));
      if (!screen.root) throw new Error('No camera is on screen');
      await fireEvent(screen.root, 'layout', {
        nativeEvent: { layout: { width: 390, height: 200 } },
      });
      const onTheTable = { text: 'RB41ME', x: 0.5, y: 0.85 };
      const reference = { text: '81000017', x: 0.5, y: 0.1 };
      hardware.show([onTheTable, reference, { text: 'RB42ME', x: 0.9, y: 0.55 }]);
      hardware.show([onTheTable]);
      expect(onCodes.mock.calls).toEqual([[['RB42ME', '81000017']], [['RB41ME']]]);
    },
  );

  test('codes are still reported when the size of the frame is unknown', async () => {
    const onCodes = jest.fn();
    await render(camera({ onCodes }));
    hardware.bound?.outputs.forEach((output) => delete output.currentResolution);
    hardware.show(['ME1001', 'ME1002']);
    expect(onCodes).toHaveBeenCalledWith(['ME1001', 'ME1002']);
  });

  test('a new listener gets the codes without a new scanner being built', async () => {
    const { rerender } = await render(camera({ onCodes: jest.fn() }));
    const onCodes = jest.fn();
    await rerender(camera({ onCodes }));
    hardware.show(['ME1001']);
    expect(onCodes).toHaveBeenCalledTimes(1);
    expect(hardware.scannersMade).toBe(1);
  });
});

describe('torch', () => {
  test('it follows the switch', async () => {
    const { rerender } = await render(camera({ torch: true }));
    expect(hardware.torch).toBe('on');
    await rerender(camera({ torch: false }));
    expect(hardware.torch).toBe('off');
  });

  test('it lights again when the app comes back', async () => {
    await render(camera({ torch: true }));
    await act(() => setAppState('background'));
    expect(hardware.torch).toBe('off');
    await act(() => setAppState('active'));
    expect(hardware.torch).toBe('on');
  });

  test('asking for it on a camera without one does no harm', async () => {
    hardware.hasTorch = false;
    await render(camera({ torch: true }));
    expect(hardware.running).toBe(true);
    expect(onError).not.toHaveBeenCalled();
  });
});

describe('photos', () => {
  test('a photo is an upright JPEG with a long edge of 1600 px', async () => {
    hardware.sensor = { width: 4032, height: 3024 };
    expect(await takePhoto()).toEqual({ width: 1200, height: 1600, format: 'jpg', quality: 80 });
    expect(hardware.memory.undisposed.size).toBe(0);
  });

  test('a small photo is not enlarged', async () => {
    hardware.sensor = { width: 640, height: 480 };
    expect(await takePhoto()).toMatchObject({ width: 480, height: 640 });
  });

  test('a photo that cannot be saved rejects and frees its memory', async () => {
    hardware.memory.diskFull = true;
    await expect(takePhoto()).rejects.toThrow('No space left');
    expect(hardware.memory.undisposed.size).toBe(0);
  });
});
