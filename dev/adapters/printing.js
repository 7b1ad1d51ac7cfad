import { Asset } from 'expo-asset';
import { renderPdf } from './renderPdf';

const FONT_ASSETS = {
  'IBMPlexSansArabic-Regular.ttf': require('../../src/assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  'IBMPlexSansArabic-Bold.ttf': require('../../src/assets/fonts/IBMPlexSansArabic-Bold.ttf'),
};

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
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fileName]).uri);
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
