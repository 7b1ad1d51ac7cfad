/** Lists each phrase's photo, then its recording, as `{ fileName, byteCount }`. */
export function listMediaFiles(customPhrases) {
  return customPhrases
    .flatMap(phrase => [phrase.picture, phrase.recording])
    .filter(media => media?.fileName !== undefined);
}
