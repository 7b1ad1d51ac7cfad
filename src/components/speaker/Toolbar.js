import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import styled from 'styled-components/native';
import { divideLength } from '../../domain/layout/gridLayout';
import { GAP, NARROW_GAP } from '../../domain/layout/sizes';
import {
  HELP_MESSAGE,
  NO_MESSAGE,
  YES_MESSAGE,
} from '../../domain/phraseCatalog';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { strings } from '../../i18n/strings';
import { SpeakerButton } from './SpeakerButton';

const Bar = styled.View`
  flex-direction: row;
  padding-top: ${GAP - 1}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const MESSAGE_BUTTONS = {
  help: { Icon: BellRing, message: HELP_MESSAGE },
  yes: { Icon: Check, message: YES_MESSAGE },
  no: { Icon: X, message: NO_MESSAGE },
};

const MessageButton = memo(function MessageButtonView({
  name,
  width,
  onSpoken,
}) {
  const speakMessage = useSpeakMessage();
  const { Icon, message } = MESSAGE_BUTTONS[name];

  function handlePress() {
    speakMessage(message);
    onSpoken?.();
  }

  return (
    <SpeakerButton
      Icon={Icon}
      label={message.text}
      variantName={name}
      width={width}
      testID={`toolbar-${name}`}
      onPress={handlePress}
    />
  );
});

export function Toolbar({ isHome, onBack, onHelp }) {
  const frame = useFrameLayout();
  const gap = frame.isOneHanded ? NARROW_GAP : GAP;
  const width = divideLength(frame.content.width, 4, gap);

  const back = (
    <SpeakerButton
      key="back"
      Icon={isHome ? House : ArrowRight}
      label={isHome ? strings.speaker.home : strings.common.back}
      variantName={isHome ? 'accent' : 'neutral'}
      width={width}
      testID="toolbar-back"
      onPress={onBack}
    />
  );
  const help = (
    <MessageButton key="help" name="help" width={width} onSpoken={onHelp} />
  );
  const yes = <MessageButton key="yes" name="yes" width={width} />;
  const no = <MessageButton key="no" name="no" width={width} />;

  // From the right. Back is on the side of the hand; Help is never at an edge,
  // where loss of visual field hides it; Yes is always to the right of No.
  return (
    <Bar
      style={{
        gap,
        height: frame.toolbarHeight,
        paddingStart: frame.contentStart,
      }}
    >
      {frame.isLeftHanded ? [yes, no, help, back] : [back, help, yes, no]}
    </Bar>
  );
}
