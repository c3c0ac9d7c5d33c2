import { isExpired } from '../../utils/domain/courier/history';
import type { Action } from '../../utils/domain/queue/action';
import { isSavedSince } from '../../utils/domain/queue/saveMark';
import { localDate } from '../../utils/domain/time';
import { reportAs } from '../../utils/report';
import type { BundledDevice } from './bundledStorage';
import { storedDraft, type StoredDraft } from './format/draft';
import { keys } from './keys';
import { loadEach } from './loadEach';

export interface Drafts {
  /** What a launch should come back to. */
  current: StoredDraft | null;
  /** What is on disk. It follows `current` within a moment. */
  stored: StoredDraft | null;
}

function withPhoto(draft: StoredDraft | null) {
  const entered = draft?.form?.entered;
  return entered && 'photoId' in entered ? entered : undefined;
}

export const photoOf = (draft: StoredDraft | null) => withPhoto(draft)?.photoId ?? null;

const isOver = ({ form, keptAt }: StoredDraft, actions: Action[], now: number) =>
  form
    ? isSavedSince(form.mark, actions) || isExpired({ endedAt: keptAt }, now)
    : localDate(Date.parse(keptAt)) !== localDate(now);

/** Never rejects, so that a draft that cannot be read does not fail the launch. */
export async function loadDraft(
  device: BundledDevice,
  owner: string,
  allKeys: string[],
  actions: Action[],
): Promise<{ drafts: Drafts; unreadable: number }> {
  const key = keys.draft(owner);
  const { values, unreadable } = await loadEach(device, storedDraft, key, allKeys).catch(
    reportAs('draft.read', { values: [], unreadable: Number(allKeys.includes(key)) }),
  );
  const stored = values[0] ?? null;
  const current = stored && !isOver(stored, actions, device.clock.now()) ? stored : null;

  const entered = withPhoto(current);
  if (entered?.photoId) {
    const { photoId } = entered;
    const onDisk = await device.photos.list(owner).catch(reportAs('photos.list', [photoId]));
    if (!onDisk.includes(photoId)) entered.photoId = null;
  }
  return { drafts: { current, stored }, unreadable };
}
