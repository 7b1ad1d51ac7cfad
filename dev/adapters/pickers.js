import {
  computePhotoSize,
  selectPhotoFormat,
} from '../../src/domain/phraseMedia';

function chooseFile(accept = '') {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function describeBlob(blob, name) {
  return { uri: URL.createObjectURL(blob), name, byteCount: blob.size };
}

async function resizePhoto(file) {
  // Decoding applies the EXIF orientation, and a canvas exports only pixels.
  const bitmap = await createImageBitmap(file);
  const { width, height } = computePhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const format = selectPhotoFormat(file.type);
  const blob = await canvas.convertToBlob({ type: `image/${format}` });
  return describeBlob(blob, `photo.${format}`);
}

async function pickPhoto() {
  const file = await chooseFile('image/*');
  return file && resizePhoto(file);
}

async function pickDocument() {
  const file = await chooseFile();
  return file && describeBlob(file, file.name);
}

export const pickers = {
  pickPhoto,
  pickAudio: pickDocument,
  pickBackup: pickDocument,
};
