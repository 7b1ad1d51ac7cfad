import styled from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import { GAP } from '../../domain/layout/sizes';
import { countLines } from '../../domain/textMetrics';
import { useCaptionLayout } from '../../hooks/useCaptionLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { PhrasePicture } from '../PhrasePicture';
import { CaptionText } from './CaptionText';
import { Greeting } from './Greeting';
import { Layer } from './Layer';
import { SectionLayers } from './SectionLayers';
import { findSection } from './sections';
import { SpellingStrip } from './SpellingStrip';

const Area = styled.View`
  justify-content: center;
`;

const MIN_PICTURE_SIZE = 40;
const MAX_PICTURE_SIZE = 160;
const PICTURE_MARGIN = 20;

const PictureRow = styled.View`
  align-items: center;
`;

// Dimmed, so that it does not look like a tile.
const SectionPicture = styled(PictureRow)`
  flex: 1;
  justify-content: center;
  opacity: 0.45;
`;

const StripArea = styled.View`
  padding-top: ${GAP}px;
`;

function LargeCaption({ message, layout }) {
  const pictureSize = Math.min(
    layout.spareHeight - PICTURE_MARGIN,
    MAX_PICTURE_SIZE,
  );
  const hasPicture =
    Boolean(message.picture) &&
    pictureSize >= MIN_PICTURE_SIZE &&
    countLines(message.text, layout.fontSize, layout.width) === 1;

  return (
    <>
      {hasPicture && (
        <PictureRow>
          <PhrasePicture
            picture={message.picture}
            category={message.category}
            size={pictureSize}
          />
        </PictureRow>
      )}
      <CaptionText message={message} layout={layout} />
    </>
  );
}

function SectionContent({ sectionId }) {
  const { fullWidth, readingHeight } = useFrameLayout();

  if (sectionId === 'home') {
    return <Greeting height={readingHeight} />;
  }
  if (sectionId === 'spell') {
    return (
      <StripArea>
        <SpellingStrip width={fullWidth} height={readingHeight - 2 * GAP} />
      </StripArea>
    );
  }
  return (
    <SectionPicture>
      <PhrasePicture
        picture={findSection(sectionId).picture}
        category={sectionId}
        size={readingHeight / 2}
      />
    </SectionPicture>
  );
}

function ReadingContent() {
  const { message } = useCaption();
  const captionLayout = useCaptionLayout();
  const hasCaption = message !== null && captionLayout.isLarge;

  return (
    <>
      <Layer isVisible={!hasCaption}>
        <SectionLayers Content={SectionContent} />
      </Layer>
      {hasCaption && <LargeCaption message={message} layout={captionLayout} />}
    </>
  );
}

/** The space between header and content. In one-handed mode it fills the top third with something to read. */
export function ReadingArea({ isYesNoOnly }) {
  const { isOneHanded, readingHeight, margins } = useFrameLayout();
  return (
    <Area
      style={{
        height: readingHeight,
        marginStart: margins.start,
        marginEnd: margins.end,
      }}
    >
      {isOneHanded && !isYesNoOnly && <ReadingContent />}
    </Area>
  );
}
