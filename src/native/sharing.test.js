import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareReport() {
  const source = new File(Paths.cache, 'source.tmp');
  source.write('content');
  return sharing.shareFile({
    uri: source.uri,
    fileName: 'report.pdf',
    mimeType: 'application/pdf',
  });
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(() => shareAsync.mockReset());

test('shares the content under the given name and type', async () => {
  let shared;
  shareAsync.mockImplementation((uri, { mimeType }) => {
    const file = new File(uri);
    shared = { name: file.name, text: file.textSync(), mimeType };
  });

  await shareReport();

  expect(shared).toEqual({
    name: 'report.pdf',
    text: 'content',
    mimeType: 'application/pdf',
  });
});

test('gives each share its own URI', async () => {
  await shareReport();
  await shareReport();

  const [[firstUri], [secondUri]] = shareAsync.mock.calls;

  expect(secondUri).not.toBe(firstUri);
});

test('keeps the copy for the receiving app on Android only', async () => {
  await shareReport();

  expect(getSharedFile().exists).toBe(Platform.OS === 'android');
});

test('leaves no copy once the cache is cleared', async () => {
  await shareReport();

  await files.clearCache();

  expect(getSharedFile().exists).toBe(false);
});

test('leaves no copy when the share sheet fails to open', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(shareReport()).rejects.toThrow('No activity');

  expect(getSharedFile().exists).toBe(false);
});
