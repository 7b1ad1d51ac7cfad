import { getFontUri } from '../getFontUri';
import { renderPdf } from './renderPdf';

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function loadFrame(html) {
  return new Promise(resolve => {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.srcdoc = html;
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

export const printing = {
  async readFontBase64(fileName) {
    const response = await fetch(getFontUri(fileName));
    const dataUrl = await readDataUrl(await response.blob());
    return dataUrl.split(',')[1];
  },

  // Like Android, a browser does not report that its dialog was cancelled.
  async printHtml(html) {
    const frame = await loadFrame(html);
    await frame.contentDocument.fonts.ready;
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
    return { isCancelled: false };
  },

  createPdf: async html => URL.createObjectURL(await renderPdf(html)),
};
