import { memo } from 'react';
import { computeTileFace } from '../../domain/layout/tileLayout';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { formatArabicIndicDigits } from '../../i18n/formatCount';
import { Tile } from './Tile';

/** The pictogram of a number shows the digit 0-9, and its label adds the Arabic-Indic one. */
export function formatTileLabel({ text, number }) {
  return number === undefined
    ? text
    : `${text} ${formatArabicIndicDigits(String(number))}`;
}

export const PhraseTile = memo(function PhraseTileView({
  phrase,
  shape,
  isMostUsed = false,
}) {
  const speakMessage = useSpeakMessage();
  const visibleLabel = formatTileLabel(phrase);
  const { isTruncated } = computeTileFace(visibleLabel, shape);

  return (
    <Tile
      label={phrase.text}
      visibleLabel={visibleLabel}
      picture={phrase.picture}
      category={phrase.category}
      shape={shape}
      isAccented={isMostUsed}
      testID={`${isMostUsed ? 'most-used' : 'phrase'}-${phrase.phraseKey}`}
      onPress={() => speakMessage({ ...phrase, isTruncated })}
    />
  );
});
