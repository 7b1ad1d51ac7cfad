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

// From the right. Back is on the side of the hand; Help is never at an edge,
// where loss of visual field hides it; Yes is always to the right of No.
const BUTTON_ORDER = ['back', 'help', 'yes', 'no'];
const LEFT_HANDED_BUTTON_ORDER = ['yes', 'no', 'help', 'back'];

const Bar = styled.View`
  flex-direction: row;
  padding-top: ${GAP - 1}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const Toolbar = memo(function ToolbarView({ isHome, onBack, onHelp }) {
  const frame = useFrameLayout();
  const speakMessage = useSpeakMessage();
  const order = frame.isLeftHanded ? LEFT_HANDED_BUTTON_ORDER : BUTTON_ORDER;
  const gap = frame.isOneHanded ? NARROW_GAP : GAP;

  const buttons = {
    back: {
      Icon: isHome ? House : ArrowRight,
      label: isHome ? strings.speaker.home : strings.common.back,
      lookName: isHome ? 'accent' : 'neutral',
      onPress: onBack,
    },
    help: {
      Icon: BellRing,
      label: HELP_MESSAGE.text,
      lookName: 'help',
      onPress() {
        speakMessage(HELP_MESSAGE);
        onHelp();
      },
    },
    yes: {
      Icon: Check,
      label: YES_MESSAGE.text,
      lookName: 'yes',
      onPress: () => speakMessage(YES_MESSAGE),
    },
    no: {
      Icon: X,
      label: NO_MESSAGE.text,
      lookName: 'no',
      onPress: () => speakMessage(NO_MESSAGE),
    },
  };

  return (
    <Bar
      style={{
        gap,
        height: frame.toolbarHeight,
        paddingStart: frame.contentStart,
      }}
    >
      {order.map(name => (
        <SpeakerButton
          key={name}
          testID={`toolbar-${name}`}
          width={divideLength(frame.content.width, order.length, gap)}
          {...buttons[name]}
        />
      ))}
    </Bar>
  );
});
