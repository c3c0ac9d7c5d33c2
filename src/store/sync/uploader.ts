import { endpoints } from '../../utils/api/endpoints';
import type { Action } from '../../utils/domain/queue/action';
import { reportAs } from '../../utils/report';
import type { Thunk } from '../makeStore';
import type { Link } from '../services';
import { uploadAdvanced } from '../slices/sync';
import { advance, recordFailure, recordFault, type Sending } from './progress';

/** After this, work on other subjects and refreshes go ahead of the upload. */
const HOLDS_QUEUE_MS = 15_000;
/** An upload that has advanced within this time is worth more than a fresh start. */
const HUNG_AFTER_MS = 10_000;
/** The row shows progress in this many steps, so that it is not drawn for every packet. */
const STEPS = 20;

export const needsUpload = ({ photoId, photoUrl }: Action) => photoId !== undefined && !photoUrl;

interface Running {
  controller: AbortController;
  advancedAt: number;
}

export interface Uploader {
  isBusy(): boolean;
  /** Resolves to `overdue` if the upload goes on in the background, where `onLate` hears its end. */
  upload(action: Action): Promise<Action | null | 'overdue'>;
  restartIfHung(): void;
  stop(): void;
}

/** Uploads one photo at a time. */
export const createUploader =
  (link: Link, onLate: (result: Action | null) => void): Thunk<Uploader> =>
  (dispatch, getState, { device: { clock, photos } }) => {
    let running: Running | null = null;

    const attempt =
      (action: Action, own: Running): Sending =>
      async () => {
        const { id: actionId, photoId = '' } = action;
        const form = await photos.asForm(link.owner, photoId).catch(reportAs('photos.read'));
        if (form === undefined) return dispatch(recordFault(link, action, 'photoUnreadable'));
        if (form === null) return dispatch(recordFault(link, action, 'photoMissing'));
        if (!link.isLive()) return null;

        function onUpload(exact: number) {
          own.advancedAt = clock.now();
          const fraction = Math.floor(exact * STEPS) / STEPS;
          if (link.isLive() && fraction !== getState().sync.upload?.fraction) {
            dispatch(uploadAdvanced({ actionId, fraction }));
          }
        }
        onUpload(0);
        const { signal } = own.controller;
        const input = { idempotencyKey: photoId, form, signal, onUpload };
        const reply = await link.api(endpoints.uploadPhoto, input);
        if (reply.ok) return dispatch(advance(link, action, () => ({ photoUrl: reply.data.url })));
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
      const own = { controller: new AbortController(), advancedAt: clock.now() };
      running = own;
      const result = await dispatch(attempt(action, own)).catch(reportAs('sync.upload', null));
      running = null;
      if (link.isLive()) dispatch(uploadAdvanced(null));
      return result;
    }

    return {
      isBusy: () => running !== null,
      upload: (action) =>
        new Promise((resolve) => {
          let onEnd: typeof onLate = resolve;
          const cancel = clock.after(HOLDS_QUEUE_MS, () => {
            onEnd = onLate;
            resolve('overdue');
          });
          void run(action).then((result) => {
            cancel();
            onEnd(result);
          });
        }),
      restartIfHung() {
        if (running && Math.abs(clock.now() - running.advancedAt) >= HUNG_AFTER_MS) {
          running.controller.abort();
        }
      },
      stop: () => running?.controller.abort(),
    };
  };
