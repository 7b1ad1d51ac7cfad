import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printing } from './printing';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  Paths: { bundle: 'bundle' },
  File: jest.fn((...segments) => ({
    base64: async () => `base64 of ${segments.join('/')}`,
  })),
}));

const HTML = '<p>نعم</p>';
const EXPECTED_OPTIONS = { html: HTML, width: 595, height: 842, textZoom: 100 };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

test('reads a font from where the platform bundles it', async () => {
  const expectedPath = Platform.select({
    android: 'bundle/fonts/Font.ttf',
    ios: 'bundle/Font.ttf',
  });

  expect(await printing.readFontBase64('Font.ttf')).toBe(
    `base64 of ${expectedPath}`,
  );
});

test('prints on A4 without the system font scale', async () => {
  await printing.printHtml(HTML);

  expect(printAsync).toHaveBeenLastCalledWith(EXPECTED_OPTIONS);
});

test('reports a closed print dialog as cancelled', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  expect(await printing.printHtml(HTML)).toEqual({ isCancelled: true });
});

test('rejects when the print job fails', async () => {
  const error = createCodedError('ERR_PRINTING_JOB_FAILED');
  printAsync.mockRejectedValueOnce(error);

  await expect(printing.printHtml(HTML)).rejects.toBe(error);
});

test('creates an A4 PDF and resolves its URI', async () => {
  printToFileAsync.mockResolvedValueOnce({ uri: 'file:///cache/Print/1.pdf' });

  expect(await printing.createPdf(HTML)).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenLastCalledWith(EXPECTED_OPTIONS);
});
