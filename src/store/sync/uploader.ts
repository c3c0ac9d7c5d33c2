import { endpoints } from '../../utils/api/endpoints';
import type { Action } from '../../utils/domain/queue/action';
import { reportAs } from '../../utils/report';
import type { Thunk } from '../makeStore';
import { selectQueue } from '../selectors/outbox';
import type { Link } from '../services';
import { uploadAdvanced } from '../slices/sync';
import { createPause, type Pause } from './pause';
import { advance, recordFailure, recordFault, type Sending } from './progress';

/** An upload holds the queue for this long. One that is silent for as long may have hung. */
const PATIENCE_MS = 15_000;
/** The row shows progress in this many steps, so that it is not drawn for every packet. */
const STEPS = 20;

export const needsUpload = ({ photoId, photoUrl }: Action) => photoId !== undefined && !photoUrl;

interface Upload {
  actionId: string;
  photoId: string | undefined;
  fraction: number;
  controller: AbortController;
  /** Starts again whenever the upload advances. */
  silence: Pause;
}

export interface Uploader {
  hasRoomFor(action: Action): boolean;
  /** Resolves to `overdue` if the upload goes on in the background, where `onLate` hears its end. */
  upload(action: Action): Promise<Action | null | 'overdue'>;
  restartIfHung(): void;
  stop(): void;
}

/** Uploads one photo at a time, and a second only beside one that seems to hang. */
export const createUploader =
  (link: Link, wake: () => void, onLate: (result: Action | null) => void): Thunk<Uploader> =>
  (dispatch, getState, { device: { clock, photos } }) => {
    let running: Upload[] = [];
    // On a slow link silence is normal, and two photos at once would only both take twice as long.
    let wasLastSlow = false;

    function showProgress() {
      const [shown, newest] = [getState().sync.upload, running.at(-1)];
      const isSame = shown?.actionId === newest?.actionId && shown?.fraction === newest?.fraction;
      if (isSame || !link.isLive()) return;
      dispatch(
        uploadAdvanced(newest ? { actionId: newest.actionId, fraction: newest.fraction } : null),
      );
    }

    /** Parcels that were delivered together share their photo, which goes up once. */
    async function noteAddress(action: Action, photoUrl: string) {
      const sharesPhoto = (other: Action) =>
        other.id !== action.id && other.photoId === action.photoId && needsUpload(other);
      for (const other of selectQueue(getState()).filter(sharesPhoto)) {
        await dispatch(advance(link, other, () => ({ photoUrl })));
      }
      return dispatch(advance(link, action, () => ({ photoUrl })));
    }

    const attempt =
      (action: Action, own: Upload): Sending =>
      async () => {
        const { photoId = '' } = action;
        const form = await photos.asForm(link.owner, photoId).catch(reportAs('photos.read'));
        if (form === undefined) return dispatch(recordFault(link, action, 'photoUnreadable'));
        if (form === null) return dispatch(recordFault(link, action, 'photoMissing'));
        if (!link.isLive()) return null;

        function onUpload(exact: number) {
          own.fraction = Math.floor(exact * STEPS) / STEPS;
          own.silence.start(PATIENCE_MS);
          showProgress();
        }
        onUpload(0);
        const { signal } = own.controller;
        const input = { idempotencyKey: photoId, form, signal, onUpload };
        const reply = await link.api(endpoints.uploadPhoto, input);
        if (reply.ok) return noteAddress(action, reply.data.url);
        // A restart that the user asked for costs no attempt.
        if (signal.aborted) return { ...action, lastError: undefined };
        const { failure } = reply;
        return dispatch(
          failure.type === 'refused'
            ? recordFault(link, action, 'photoRefused', failure)
            : recordFailure(link, action, failure),
        );
      };

    async function run(action: Action) {
      const silence = createPause(clock, wake);
      const own = {
        actionId: action.id,
        photoId: action.photoId,
        fraction: 0,
        controller: new AbortController(),
        silence,
      };
      running.push(own);
      const result = await dispatch(attempt(action, own)).catch(reportAs('sync.upload', null));
      silence.skip();
      running = running.filter((other) => other !== own);
      showProgress();
      return result;
    }

    return {
      hasRoomFor({ photoId }) {
        const [first, second] = running;
        if (!first) return true;
        return !second && first.photoId !== photoId && first.silence.isOver() && !wasLastSlow;
      },
      upload: (action) =>
        new Promise((resolve) => {
          const patience = createPause(clock, () => resolve('overdue'));
          // The queue has already waited for the upload that is running.
          const holdsQueue = running.length === 0;
          patience.start(PATIENCE_MS);
          if (!holdsQueue) resolve('overdue');
          void run(action).then((result) => {
            wasLastSlow = patience.isOver();
            patience.skip();
            (holdsQueue && !wasLastSlow ? resolve : onLate)(result);
          });
        }),
      restartIfHung() {
        for (const { silence, controller } of running) if (silence.isOver()) controller.abort();
      },
      stop: () => running.forEach(({ controller }) => controller.abort()),
    };
  };
