import { useCallback, useState } from 'react';
import { PagedGrid } from '../../components/speaker/PagedGrid';
import { getPageItems } from '../../domain/layout/gridLayout';
import { computePainGrid } from '../../domain/layout/keyLayout';
import { MAX_PAIN_LEVEL, MIN_PAIN_LEVEL } from '../../domain/limits';
import { PAIN_MESSAGES } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useSectionChange } from '../../hooks/useSectionChange';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { strings } from '../../i18n/strings';
import { PainBar } from './PainBar';
import { PainDisplay } from './PainDisplay';
import { PainPagerIcon } from './PainPagerIcon';

export function PainScaleScreen() {
  const grid = computePainGrid(useFrameLayout());
  const speakMessage = useSpeakMessage();
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [isDisplayOpen, setIsDisplayOpen] = useState(false);

  useSectionChange(() => setSelectedMessage(null));

  const reportPain = useCallback(
    message => {
      speakMessage(message);
      setSelectedMessage(message);
      setIsDisplayOpen(true);
    },
    [speakMessage],
  );

  function describeHiddenLevels(direction, targetIndex) {
    const { formatRange } = strings.speaker.pain;
    const levels = getPageItems(PAIN_MESSAGES, grid, targetIndex).map(
      message => message.painLevel,
    );
    return direction === 'next'
      ? {
          text: formatRange(levels[0], MAX_PAIN_LEVEL),
          picture: <PainPagerIcon level={MAX_PAIN_LEVEL} />,
        }
      : {
          text: formatRange(MIN_PAIN_LEVEL, levels.at(-1)),
          picture: <PainPagerIcon level={MIN_PAIN_LEVEL} />,
        };
  }

  return (
    <>
      <PagedGrid
        routeId="pain"
        grid={grid}
        items={PAIN_MESSAGES}
        describeHiddenItems={describeHiddenLevels}
        renderCells={messages =>
          messages.map(message => (
            <PainBar
              key={message.painLevel}
              message={message}
              width={grid.itemWidth}
              height={grid.itemHeight}
              isSelected={message === selectedMessage}
              onSelect={reportPain}
            />
          ))
        }
      />
      {isDisplayOpen && selectedMessage && (
        <PainDisplay
          key={selectedMessage.painLevel}
          message={selectedMessage}
          onClose={() => setIsDisplayOpen(false)}
        />
      )}
    </>
  );
}
