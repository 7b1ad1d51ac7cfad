import AudioLines from 'lucide-react-native/icons/audio-lines';
import styled, { useTheme } from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import {
  HEADER_BADGE_SIZE,
  HEADER_GAP,
} from '../../domain/layout/captionLayout';
import { useCaptionLayout } from '../../hooks/useCaptionLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { PhrasePicture } from '../PhrasePicture';
import { Fill, Row } from '../Flex';
import { HeaderCaption } from './HeaderCaption';
import { Layer } from './Layer';
import { SectionLayers } from './SectionLayers';
import { findSection } from './sections';
import { SettingsGear } from './SettingsGear';

const MIN_TITLE_FONT_SIZE = 20;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
`;

const TextArea = styled(Fill)`
  align-self: stretch;
  justify-content: center;
`;

const TitleRow = styled(Row)`
  flex: 1;
`;

function HeaderTitle({ sectionId }) {
  const { tileFontSize } = useFrameLayout();
  const section = findSection(sectionId);
  // A screen reader must not talk over the help call.
  const titleRef = useScreenReaderFocus(sectionId !== 'urgent');

  return (
    <TitleRow $gap={HEADER_GAP}>
      {section.picture ? (
        <PhrasePicture
          picture={section.picture}
          category={section.id}
          size={HEADER_BADGE_SIZE}
        />
      ) : (
        <IconBadge Icon={AudioLines} size={HEADER_BADGE_SIZE} />
      )}
      <Fill>
        <AppText
          ref={titleRef}
          isBold
          accessibilityRole="header"
          size={Math.max(tileFontSize, MIN_TITLE_FONT_SIZE)}
        >
          {section.title}
        </AppText>
      </Fill>
    </TitleRow>
  );
}

/** Shows the title of the section, or the caption. With `isYesNoOnly` it is the gear alone. */
export function SpeakerHeader({ isYesNoOnly, onOpenSettings }) {
  const frame = useFrameLayout();
  const { colors } = useTheme();
  const { message } = useCaption();
  const captionLayout = useCaptionLayout();
  const hasCaption = message !== null && !captionLayout.isLarge;

  const frameStyle = {
    height: frame.headerBottom,
    paddingTop: frame.headerTop,
    paddingStart: frame.margins.start,
    paddingEnd: frame.margins.end,
  };
  const surfaceStyle = {
    backgroundColor: colors.surface,
    boxShadow: hasCaption
      ? `0 2px 0 ${colors.primary}`
      : `0 1px 0 ${colors.outline}`,
  };

  return (
    <Bar style={[frameStyle, !isYesNoOnly && surfaceStyle]}>
      <TextArea>
        {!isYesNoOnly && (
          <>
            <Layer isVisible={!hasCaption}>
              <SectionLayers Content={HeaderTitle} />
            </Layer>
            {hasCaption && <HeaderCaption layout={captionLayout} />}
          </>
        )}
      </TextArea>
      <SettingsGear onOpen={onOpenSettings} />
    </Bar>
  );
}
