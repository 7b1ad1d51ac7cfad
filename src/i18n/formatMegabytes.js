import { BYTES_PER_MEGABYTE } from '../domain/limits';

/** Rounds up to one decimal, so that a small file never reads as 0. */
export function convertToMegabytes(byteCount) {
  return Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
}

/** «50 ميغابايت», rounded up to a whole number. */
export function formatMegabytes(byteCount) {
  return `${Math.ceil(convertToMegabytes(byteCount))} ميغابايت`;
}
