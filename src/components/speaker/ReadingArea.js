import styled from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import { countLines } from '../../domain/textMetrics';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { PhrasePicture } from '../PhrasePicture';
import { CaptionText } from './CaptionText';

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

function ReadingContent({ section, captionLayout, height, children }) {
  const { message } = useCaption();
  if (message && captionLayout.isLarge) {
    return <LargeCaption message={message} layout={captionLayout} />;
  }
  return (
    children ?? (
      <SectionPicture>
        <PhrasePicture
          picture={section.picture}
          category={section.id}
          size={height / 2}
        />
      </SectionPicture>
    )
  );
}

/**
 * The space between header and content. In one-handed mode it fills the top
 * third and shows the caption, or else `children`, or else the section's picture.
 */
export function ReadingArea(props) {
  const { isOneHanded, readingHeight, margins } = useFrameLayout();
  return (
    <Area
      style={{
        height: readingHeight,
        marginStart: margins.start,
        marginEnd: margins.end,
      }}
    >
      {isOneHanded && props.section && (
        <ReadingContent {...props} height={readingHeight} />
      )}
    </Area>
  );
}
