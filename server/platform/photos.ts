import type { User } from '../../src/utils/domain/model';
import { invalid, notFound, tooLarge } from './refusal';
import type { Photo, Platform } from './state';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function storePhoto(platform: Platform, user: User, base: string, bytes?: Photo['bytes']) {
  if (!bytes) throw invalid('file', 'Expected a multipart part of this name');
  if (bytes.length > MAX_PHOTO_BYTES) throw tooLarge('10 MB');
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw invalid('file', 'Expected a JPEG');
  }
  const id = platform.newId();
  const url = `${base}/${id}`;
  platform.photos.set(id, { ownerId: user.id, url, bytes });
  return { url };
}

export function ownPhoto(platform: Platform, user: User, id: string): Photo {
  const photo = platform.photos.get(id);
  if (photo?.ownerId !== user.id) throw notFound('photo');
  return photo;
}

export function requireOwnPhoto(
  platform: Platform,
  user: User,
  field: string,
  url?: string | null,
) {
  if (url == null) return;
  const photo = platform.photos.get(url.slice(url.lastIndexOf('/') + 1));
  if (photo?.url !== url || photo.ownerId !== user.id) {
    throw invalid(field, 'Expected a url that POST /media returned to this user');
  }
}
