const MAX_PHOTO_SIDE = 512;
const ALPHA_MIME_TYPES = ['image/png', 'image/gif', 'image/webp'];

/** Scales a photo down, never up, until its longest side is 512 px. */
export function computePhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** JPEG turns transparent pixels black, which would hide a line drawing. */
export function selectPhotoFormat(sourceMimeType) {
  return ALPHA_MIME_TYPES.includes(sourceMimeType) ? 'png' : 'jpeg';
}

/** Returns the lower-case extension, or null when `fileName` has none. */
export function parseExtension(fileName) {
  return /\.([a-z0-9]{2,4})$/.exec(fileName.trim().toLowerCase())?.[1] ?? null;
}

/** Lists the `{ fileName, byteCount }` files of a phrase or a draft. */
export function listPhraseMedia({ picture, recording }) {
  return [picture, recording].filter(media => media?.fileName);
}

export function countMediaBytes(phrases) {
  return phrases
    .flatMap(listPhraseMedia)
    .reduce((total, { byteCount }) => total + byteCount, 0);
}
