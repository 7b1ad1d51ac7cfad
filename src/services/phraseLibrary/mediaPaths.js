import { customAlphabet } from 'nanoid';

export const MEDIA_DIRECTORY = 'media';

const createBaseName = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  20,
);

export function createMediaFileName(extension) {
  return `${createBaseName()}.${extension}`;
}

export function getMediaPath(fileName) {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}
