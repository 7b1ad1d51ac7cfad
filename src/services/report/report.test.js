import { launchServices } from '../../../test/support/dataServices';

test('inlines both font weights in the printed page', async () => {
  const { report, printing } = await launchServices();

  await report.printPage();

  expect(printing.printedPages[0].match(/base64,AAEAAA==/g)).toHaveLength(2);
});

test('reports a failure when a font cannot be read', async () => {
  const { report, printing } = await launchServices();
  jest
    .spyOn(printing, 'readFontBase64')
    .mockRejectedValue(new Error('Read failed'));

  expect(await report.printPage()).toBe('failed');
});

test('deletes the PDF after it is shared', async () => {
  const { report, files } = await launchServices();

  expect(await report.sharePdf()).toBe('completed');
  expect(files.listCachedNames()).toEqual([]);
});

test('deletes the PDF when the share sheet fails', async () => {
  const { report, files, sharing } = await launchServices();
  jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('Share failed'));

  expect(await report.sharePdf()).toBe('failed');
  expect(files.listCachedNames()).toEqual([]);
});

test('completes a share even if the PDF cannot be deleted', async () => {
  const { report, files } = await launchServices();
  jest.spyOn(files, 'deleteUri').mockRejectedValue(new Error('Delete failed'));

  expect(await report.sharePdf()).toBe('completed');
});
