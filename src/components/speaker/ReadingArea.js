import styled from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import { useSectionId } from '../../context/useRoutes';
import { GAP } from '../../domain/layout/sizes';
import { countLines } from '../../domain/textMetrics';
import { useCaptionLayout } from '../../hooks/useCaptionLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { PhrasePicture } from '../PhrasePicture';
import { CaptionText } from './CaptionText';
import { Greeting } from './Greeting';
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
  opacity: 0.45;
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

function ReadingContent({ width, height }) {
  const section = findSection(useSectionId());
  const { message } = useCaption();
  const captionLayout = useCaptionLayout();

  if (message && captionLayout.isLarge) {
    return <LargeCaption message={message} layout={captionLayout} />;
  }
  if (section.id === 'home') {
    return <Greeting height={height} />;
  }
  if (section.id === 'spell') {
    return <SpellingStrip width={width} height={height - 2 * GAP} />;
  }
  return (
    <SectionPicture>
      <PhrasePicture
        picture={section.picture}
        category={section.id}
        size={height / 2}
      />
    </SectionPicture>
  );
}

/** The space between header and content. In one-handed mode it fills the top third with something to read. */
export function ReadingArea({ isLocked }) {
  const { isOneHanded, fullWidth, readingHeight, margins } = useFrameLayout();
  return (
    <Area
      style={{
        height: readingHeight,
        marginStart: margins.start,
        marginEnd: margins.end,
      }}
    >
      {isOneHanded && !isLocked && (
        <ReadingContent width={fullWidth} height={readingHeight} />
      )}
    </Area>
  );
}
