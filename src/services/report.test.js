import { createStore } from 'zustand/vanilla';
import { createFakeFiles } from '../../test/fakes/fakeFiles';
import { createFakePrinting } from '../../test/fakes/fakePrinting';
import { createFakeSharing } from '../../test/fakes/fakeSharing';
import { createDefaultDocument } from '../domain/documentSchema';
import { createReport } from './report';

function createTestReport() {
  const files = createFakeFiles();
  const adapters = {
    files,
    printing: createFakePrinting(files),
    sharing: createFakeSharing(files),
  };
  const documentStore = createStore(() => ({
    document: createDefaultDocument(),
  }));
  return { ...adapters, report: createReport({ documentStore, ...adapters }) };
}

test('inlines both font weights in the printed page', async () => {
  const { report, printing } = createTestReport();

  await report.printPage();

  expect(printing.printedPages[0].match(/base64,AAEAAA==/g)).toHaveLength(2);
});

test('reports a failure when a font cannot be read', async () => {
  const { report, printing } = createTestReport();
  jest
    .spyOn(printing, 'readFontBase64')
    .mockRejectedValue(new Error('Read failed'));

  expect(await report.printPage()).toBe('failed');
});

test('deletes the PDF after it is shared', async () => {
  const { report, files } = createTestReport();

  expect(await report.sharePdf()).toBe('completed');
  expect(files.listCachedNames()).toEqual([]);
});

test('deletes the PDF when the share sheet fails', async () => {
  const { report, files, sharing } = createTestReport();
  jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('Share failed'));

  expect(await report.sharePdf()).toBe('failed');
  expect(files.listCachedNames()).toEqual([]);
});

test('completes a share even if the PDF cannot be deleted', async () => {
  const { report, files } = createTestReport();
  jest.spyOn(files, 'deleteUri').mockRejectedValue(new Error('Delete failed'));

  expect(await report.sharePdf()).toBe('completed');
});

test('does not reject when cached reports cannot be deleted', async () => {
  const { report, files } = createTestReport();
  jest.spyOn(files, 'clearCache').mockRejectedValue(new Error('Delete failed'));

  await expect(report.deleteCachedReports()).resolves.toBeUndefined();
});
