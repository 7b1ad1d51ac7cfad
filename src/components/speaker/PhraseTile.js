import { memo } from 'react';
import { computeTileFace } from '../../domain/layout/tileFace';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { formatTileLabel } from '../../i18n/tileLabels';
import { Tile } from './Tile';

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
      onPress={() => speakMessage(phrase, { isTileTruncated: isTruncated })}
    />
  );
});
