import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useCaption } from '../../context/useCaption';
import {
  GEAR_SIZE,
  HEADER_BADGE_SIZE,
  HEADER_GAP,
} from '../../domain/layout/captionLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { strings } from '../../i18n/strings';
import { IconBadge } from '../IconBadge';
import { Fill, Row } from '../Flex';
import { CaptionText } from './CaptionText';
import { MessageDisplay } from './MessageDisplay';
import { TapTarget } from './TapTarget';

const Content = styled(Row)`
  align-self: stretch;
`;

/** Tapping the caption repeats it and shows it full-screen, except in one-handed mode. */
export function HeaderCaption({ layout }) {
  const frame = useFrameLayout();
  const { targetVariants } = useTheme();
  const speakMessage = useSpeakMessage();
  const { message, noticeCode } = useCaption();
  const [isDisplayOpen, setIsDisplayOpen] = useState(false);

  function repeatMessage() {
    speakMessage(message, { isRepeat: true });
    setIsDisplayOpen(true);
  }

  const content = (
    <Content $gap={HEADER_GAP}>
      <IconBadge
        isFilled
        Icon={noticeCode ? VolumeX : Volume2}
        tone={noticeCode ? 'warning' : 'primary'}
        size={HEADER_BADGE_SIZE}
      />
      <Fill>
        <CaptionText message={message} layout={layout} />
      </Fill>
    </Content>
  );

  if (frame.isOneHanded) {
    return content;
  }
  return (
    <>
      <TapTarget
        label={strings.speaker.formatRepeatLabel(message.text)}
        width={frame.fullWidth - GEAR_SIZE}
        height={frame.headerBottom - frame.headerTop}
        variant={targetVariants.flat}
        onPress={repeatMessage}
      >
        {content}
      </TapTarget>
      {isDisplayOpen && (
        <MessageDisplay
          message={message}
          onClose={() => setIsDisplayOpen(false)}
        />
      )}
    </>
  );
}
