import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { readCodes } from '../../utils/device/readCodes.web';
import { fitPhoto, PHOTO_QUALITY } from '../../utils/domain/photo';
import { report, reportAs } from '../../utils/report';
import type { CameraProps } from './types';

const SCAN_EVERY_MS = 80;
const WARM_UP_S = 0.3;
const IDEAL_WIDTH = { scanning: 1280, photo: 1920 };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const sizeOf = (video: HTMLVideoElement) => ({
  width: video.videoWidth,
  height: video.videoHeight,
});

export function Camera({ active, ...props }: CameraProps) {
  return active ? <Video {...props} /> : null;
}

function Video({ torch, onCodes, onError, ref }: Omit<CameraProps, 'active'>) {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream>();
  const fail = useEffectEvent(onError);
  const announce = useEffectEvent((codes: string[]) => codes.length > 0 && onCodes?.(codes));
  const width = onCodes ? IDEAL_WIDTH.scanning : IDEAL_WIDTH.photo;
  const isScanning = Boolean(onCodes && stream);

  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(video.current) }), []);

  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width } })
      .catch(reportAs('camera.session'));
    void opening.then((opened) => (opened ? setStream(opened) : fail()));
    return () =>
      void opening.then((opened) => opened?.getTracks().forEach((track) => track.stop()));
  }, [width]);

  useEffect(() => {
    if (video.current && stream) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    const track = stream?.getVideoTracks()[0];
    // Most computers have no torch.
    if (!track || !('torch' in track.getSettings())) return;
    const advanced = [{ torch } as MediaTrackConstraintSet];
    track.applyConstraints({ advanced }).catch(reportAs('camera.torch'));
  }, [stream, torch]);

  useEffect(() => {
    if (!isScanning) return;
    let live = true;
    let hasLostFrame = false;
    // A frame that cannot be read is followed by the next. Only the first is reported.
    function skipFrame(error: unknown) {
      if (!hasLostFrame) report('camera.frame', error);
      hasLostFrame = true;
      return [];
    }
    async function scan() {
      const frame = video.current;
      const codes =
        frame && frame.readyState >= frame.HAVE_CURRENT_DATA
          ? await readCodes(frame, sizeOf(frame), frame.getBoundingClientRect()).catch(skipFrame)
          : [];
      if (!live) return;
      announce(codes);
      setTimeout(scan, SCAN_EVERY_MS);
    }
    void scan();
    return () => void (live = false);
  }, [isScanning]);

  return <video ref={video} aria-hidden autoPlay muted playsInline style={FILL} />;
}

async function takePhoto(video: HTMLVideoElement | null): Promise<string> {
  if (!video) throw new Error('The camera is closed');
  // The first frames of a camera that has only just started are black.
  while (video.currentTime < WARM_UP_S)
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  const { width, height } = fitPhoto(sizeOf(video));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY / 100 });
  return URL.createObjectURL(jpeg);
}
