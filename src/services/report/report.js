import { createReportContent } from '../../domain/reportContent';
import { fonts } from '../../theme/theme';
import { renderPage } from './page';

const PDF_FILE_NAME = 'nabra-handover-report.pdf';

/**
 * `printPage` and `sharePdf` never reject. They resolve 'completed', 'failed'
 * or, where the platform reports it, 'cancelled'.
 */
export function createReport({ documentStore, printing, temporaryFiles }) {
  async function createHtml() {
    const [regular, bold] = await Promise.all([
      printing.readFontBase64(`${fonts.regular}.ttf`),
      printing.readFontBase64(`${fonts.bold}.ttf`),
    ]);
    const { document } = documentStore.getState();
    return renderPage(createReportContent(document, Date.now()), {
      regular,
      bold,
    });
  }

  async function printPage() {
    try {
      const { isCancelled } = await printing.printHtml(await createHtml());
      return isCancelled ? 'cancelled' : 'completed';
    } catch {
      return 'failed';
    }
  }

  async function sharePdf() {
    try {
      const uri = await printing.createPdf(await createHtml());
      await temporaryFiles.shareAndDeleteFile({
        uri,
        fileName: PDF_FILE_NAME,
        mimeType: 'application/pdf',
      });
      return 'completed';
    } catch {
      return 'failed';
    }
  }

  return { printPage, sharePdf };
}
