import { ZipPassThrough } from 'fflate';

/** Small enough for an interpreter to checksum in a frame or two. */
export const CHUNK_BYTES = 256 * 1024;

/** An incremental CRC-32, which fflate exposes only through a ZIP entry. */
export function createChecksum() {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  return {
    update: bytes => entry.push(bytes),
    digest() {
      entry.push(new Uint8Array(0), true);
      return new Uint32Array([entry.crc])[0];
    },
  };
}
