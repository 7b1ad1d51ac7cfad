/** A fake PDF is a cached file of `files` that holds the page's HTML. */
export function createFakePrinting(files) {
  let nextResult = null;

  function takeNextResult() {
    const result = nextResult ? nextResult() : { isCancelled: false };
    nextResult = null;
    return result;
  }

  const printedPages = [];

  return {
    printedPages,

    async readFontBase64() {
      return 'AAEAAA==';
    },
    async printHtml(html) {
      const result = await takeNextResult();
      printedPages.push(html);
      return result;
    },
    async createPdf(html) {
      await takeNextResult();
      return files.addCachedFile('Print/page.pdf', html).uri;
    },

    cancelNextJob() {
      nextResult = () => ({ isCancelled: true });
    },
    failNextJob() {
      nextResult = () => Promise.reject(new Error('Print job failed'));
    },
    /** Keeps the next job pending, and returns the function that resolves it. */
    deferNextJob() {
      let resolveJob;
      const job = new Promise(resolve => {
        resolveJob = resolve;
      });
      nextResult = () => job;
      return () => resolveJob({ isCancelled: false });
    },
  };
}
