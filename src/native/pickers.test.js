import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const ORIGINAL_URI = 'file:///cache/ImagePicker/original';
const RESIZED_URI = 'file:///cache/ImageManipulator/resized.jpg';
const CANCELLED = { canceled: true, assets: null };

let deletedUris;

beforeEach(() => {
  deletedUris = [];
  File.mockImplementation(uri => ({
    uri,
    name: uri.split('/').at(-1),
    size: 4096,
    delete: () => deletedUris.push(uri),
  }));
});

function mockPickedPhoto(mimeType = 'image/heic') {
  const original = { width: 3024, height: 4032, release: jest.fn() };
  const resized = {
    saveAsync: jest.fn().mockResolvedValue({ uri: RESIZED_URI }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest
      .fn()
      .mockResolvedValueOnce(original)
      .mockResolvedValueOnce(resized),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: ORIGINAL_URI, mimeType }],
  });
  return { context, original, resized };
}

describe('pickPhoto', () => {
  test('resolves the resized file', async () => {
    mockPickedPhoto();

    expect(await pickers.pickPhoto()).toEqual({
      uri: RESIZED_URI,
      name: 'resized.jpg',
      byteCount: 4096,
    });
  });

  test('scales the longest side of the upright image to 512 px', async () => {
    const { context } = mockPickedPhoto();

    await pickers.pickPhoto();

    expect(context.resize).toHaveBeenCalledWith({ width: 384, height: 512 });
  });

  test.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
  ])('encodes %s as %s', async (mimeType, format) => {
    const { resized } = mockPickedPhoto(mimeType);

    await pickers.pickPhoto();

    expect(resized.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format }),
    );
  });

  test('releases the decoded full-size image', async () => {
    const { original } = mockPickedPhoto();

    await pickers.pickPhoto();

    expect(original.release).toHaveBeenCalled();
  });

  test('deletes the full-size cached copy', async () => {
    mockPickedPhoto();

    await pickers.pickPhoto();

    expect(deletedUris).toEqual([ORIGINAL_URI]);
  });

  test('deletes the cached copy of an image that cannot be decoded', async () => {
    const { context } = mockPickedPhoto();
    context.renderAsync.mockReset().mockRejectedValue(new Error('corrupt'));

    await expect(pickers.pickPhoto()).rejects.toThrow('corrupt');

    expect(deletedUris).toEqual([ORIGINAL_URI]);
  });

  test('resolves null on cancel', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    expect(await pickers.pickPhoto()).toBeNull();
  });
});

describe.each(['pickAudio', 'pickBackup'])('%s', method => {
  test('measures a file whose provider reports no size', async () => {
    const asset = { uri: 'file:///cache/DocumentPicker/a', name: 'صوت أمي' };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await pickers[method]()).toEqual({ ...asset, byteCount: 4096 });
  });

  test('requests a copy, so that the caller never deletes the original', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    await pickers[method]();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      copyToCacheDirectory: true,
    });
  });

  test('resolves null on cancel', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    expect(await pickers[method]()).toBeNull();
  });
});
