import { buf as computeCrc32 } from 'crc-32';

/** An incremental CRC-32 with an unsigned digest. */
export function createChecksum() {
  let signedCrc = 0;
  return {
    update(bytes) {
      signedCrc = computeCrc32(bytes, signedCrc);
    },
    digest: () => Uint32Array.of(signedCrc)[0],
  };
}
