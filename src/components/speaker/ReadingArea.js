import styled from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { PhrasePicture } from '../PhrasePicture';
import { CaptionText } from './CaptionText';

const Area = styled.View`
  justify-content: center;
`;

const PictureRow = styled.View`
  align-items: center;
`;

function ReadingContent({ section, captionLayout, height, children }) {
  const { message } = useCaption();
  if (message && captionLayout.isLarge) {
    return <CaptionText message={message} layout={captionLayout} />;
  }
  return (
    children ?? (
      <PictureRow>
        <PhrasePicture
          picture={section.picture}
          category={section.id}
          size={height * 0.6}
        />
      </PictureRow>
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
