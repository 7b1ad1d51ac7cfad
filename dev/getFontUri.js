import { Asset } from 'expo-asset';

const FONT_ASSETS = {
  'IBMPlexSansArabic-Regular.ttf': require('../src/assets/fonts/IBMPlexSansArabic-Regular.ttf'),
  'IBMPlexSansArabic-Bold.ttf': require('../src/assets/fonts/IBMPlexSansArabic-Bold.ttf'),
};

export function getFontUri(fileName) {
  return Asset.fromModule(FONT_ASSETS[fileName]).uri;
}
