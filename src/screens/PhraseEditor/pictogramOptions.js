import extraPictograms from '../../data/extraPictograms.json';
import { BUNDLED_PHRASES } from '../../domain/phraseCatalog';

/** The extra pictograms come first, because no bundled tile shows them. */
export const PICTOGRAM_OPTIONS = [
  ...extraPictograms.map(({ icon, labelAr }) => ({
    picture: { type: 'pictogram', icon },
    label: labelAr,
  })),
  ...BUNDLED_PHRASES.map(({ picture, text }) => ({ picture, label: text })),
];
