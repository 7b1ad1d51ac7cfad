import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

// A4 in points. Without `textZoom`, Android's WebView applies the system font
// scale, and the text overflows the page.
const PAGE_OPTIONS = { width: 595, height: 842, textZoom: 100 };

const IOS_CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printing = {
  /** expo-print's WebView loads no local asset URL, so fonts are inlined. */
  async readFontBase64(fileName) {
    const bundlePath = Platform.select({
      android: `fonts/${fileName}`,
      ios: fileName,
    });
    return new File(Paths.bundle, bundlePath).base64();
  },

  /** Android resolves when its dialog opens, so only iOS reports a cancel. */
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
      return { isCancelled: false };
    } catch (error) {
      if (error.code === IOS_CANCELLED_ERROR_CODE) {
        return { isCancelled: true };
      }
      throw error;
    }
  },

  /** Resolves the URI of a new file in the cache directory. */
  async createPdf(html) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    return uri;
  },
};
