import { useCallback, useEffect, useState } from 'react';
import { PagedGrid } from '../../components/speaker/PagedGrid';
import { getPageItems } from '../../domain/layout/gridLayout';
import { computePainGrid } from '../../domain/layout/keyLayout';
import { PAIN_MESSAGES } from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { strings } from '../../i18n/strings';
import { PainBar } from './PainBar';
import { PainDisplay } from './PainDisplay';

export function PainScaleScreen({ navigation }) {
  const grid = computePainGrid(useFrameLayout());
  const speakMessage = useSpeakMessage();
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [isDisplayOpen, setIsDisplayOpen] = useState(false);

  useEffect(
    () => navigation.addListener('blur', () => setSelectedMessage(null)),
    [navigation],
  );

  const reportPain = useCallback(
    message => {
      speakMessage(message);
      setSelectedMessage(message);
      setIsDisplayOpen(true);
    },
    [speakMessage],
  );

  function formatPageLabel(targetIndex) {
    const messages = getPageItems(PAIN_MESSAGES, grid, targetIndex);
    return strings.speaker.pain.formatRange(
      messages[0].painLevel,
      messages.at(-1).painLevel,
    );
  }

  return (
    <>
      <PagedGrid
        grid={grid}
        items={PAIN_MESSAGES}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
        formatPageLabel={formatPageLabel}
        renderItem={message => (
          <PainBar
            key={message.painLevel}
            message={message}
            width={grid.itemWidth}
            height={grid.itemHeight}
            isSelected={message === selectedMessage}
            onSelect={reportPain}
          />
        )}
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
