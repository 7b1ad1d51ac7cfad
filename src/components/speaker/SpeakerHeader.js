import AudioLines from 'lucide-react-native/icons/audio-lines';
import styled, { useTheme } from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import {
  HEADER_BADGE_SIZE,
  HEADER_GAP,
} from '../../domain/layout/captionLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { PhrasePicture } from '../PhrasePicture';
import { Fill, Row } from '../Flex';
import { HeaderCaption } from './HeaderCaption';
import { SettingsGear } from './SettingsGear';

const MIN_TITLE_FONT_SIZE = 20;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
`;

function HeaderTitle({ section, fontSize }) {
  return (
    <Row $gap={HEADER_GAP}>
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
          isBold
          accessibilityRole="header"
          size={Math.max(fontSize, MIN_TITLE_FONT_SIZE)}
        >
          {section.title}
        </AppText>
      </Fill>
    </Row>
  );
}

/** Shows the title of `section`, or the caption. Without a `section` it is the gear alone. */
export function SpeakerHeader({ section, captionLayout, onOpenSettings }) {
  const frame = useFrameLayout();
  const { colors } = useTheme();
  const { message } = useCaption();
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
    <Bar style={[frameStyle, section && surfaceStyle]}>
      <Fill>
        {section && hasCaption && <HeaderCaption layout={captionLayout} />}
        {section && !hasCaption && (
          <HeaderTitle section={section} fontSize={frame.tileFontSize} />
        )}
      </Fill>
      <SettingsGear onOpen={onOpenSettings} />
    </Bar>
  );
}
