import type { BatchClosing, IntakeBatch, User } from '../../src/utils/domain/model';
import { readNumbers } from './numbers';
import { notFound } from './refusal';
import { inCompany, type Platform } from './state';

export const openBatches = (platform: Platform, companyId: string): IntakeBatch[] =>
  [...platform.batches.values()]
    .filter((book) => book.companyId === companyId && book.batch.state === 'open')
    .map(({ batch }) => batch);

function bookOf(platform: Platform, { companyId }: User, id: string) {
  const book = platform.batches.get(inCompany(companyId, id));
  if (!book) throw notFound('batch');
  return book;
}

export const findBatch = (platform: Platform, user: User, id: string) =>
  bookOf(platform, user, id).batch;

/** Two operators may count the same batch, so a second closing adds to the first. */
export function closeBatch(platform: Platform, user: User, id: string, closing: BatchClosing) {
  const book = bookOf(platform, user, id);
  const scanned = readNumbers('scannedTrackingNumbers', closing.scannedTrackingNumbers);

  const note = closing.note?.trim();
  if (note) book.notes.add(note);
  book.batch = {
    ...book.batch,
    scannedTrackingNumbers: [...new Set([...book.batch.scannedTrackingNumbers, ...scanned])],
    state: 'closed',
    note: [...book.notes].join('\n') || null,
  };
  return book.batch;
}
