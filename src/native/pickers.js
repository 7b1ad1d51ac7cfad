import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { computePhotoSize, selectPhotoFormat } from '../domain/phraseMedia';

const JPEG_QUALITY = 0.85;

// Both platforms apply the EXIF orientation when they load the image and encode
// only its pixels, so the result is upright and has no location or camera data.
async function resizePhoto({ uri, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    original = await context.renderAsync();
    resized = await context.resize(computePhotoSize(original)).renderAsync();
    const saved = await resized.saveAsync({
      format: selectPhotoFormat(mimeType),
      compress: JPEG_QUALITY,
    });
    return new File(saved.uri);
  } finally {
    // A decoded 12-megapixel photo holds 48 MB until it is released.
    [resized, original, context].forEach(object => object?.release());
  }
}

async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
  });
  if (canceled) {
    return null;
  }
  try {
    const { uri, name, size } = await resizePhoto(assets[0]);
    return { uri, name, byteCount: size };
  } finally {
    // The picker's full-size copy in the cache still has its EXIF data.
    new File(assets[0].uri).delete();
  }
}

// Any type is offered, because messengers rename files and drop extensions.
async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: true,
  });
  if (canceled) {
    return null;
  }
  const [{ uri, name }] = assets;
  // An Android document provider may omit the size, so the copy is measured.
  return { uri, name, byteCount: new File(uri).size };
}

/** Each resolves null on cancel, or a cached copy that the caller deletes. */
export const pickers = {
  pickPhoto,
  pickAudio: pickDocument,
  pickBackup: pickDocument,
};
