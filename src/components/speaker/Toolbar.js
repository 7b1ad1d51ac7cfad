import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../context/ServicesContext';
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

const BACK_BUTTONS = {
  home: {
    Icon: House,
    label: strings.speaker.home,
    variantName: 'accent',
    testID: 'toolbar-back',
  },
  back: {
    Icon: ArrowRight,
    label: strings.common.back,
    variantName: 'neutral',
    testID: 'toolbar-back',
  },
  close: {
    Icon: Minimize2,
    label: strings.common.close,
    variantName: 'accent',
    testID: 'display-close',
  },
};

const MESSAGE_BUTTONS = {
  help: { Icon: BellRing, message: HELP_MESSAGE, routeId: 'urgent' },
  yes: { Icon: Check, message: YES_MESSAGE },
  no: { Icon: X, message: NO_MESSAGE },
};

const MessageButton = memo(function MessageButtonView({
  name,
  width,
  testID,
  onSpoken,
}) {
  const { routeStore } = useServices();
  const speakMessage = useSpeakMessage();
  const { Icon, message, routeId } = MESSAGE_BUTTONS[name];

  function handlePress() {
    speakMessage(message);
    if (routeId) {
      routeStore.openRoute(routeId);
    }
    onSpoken?.();
  }

  return (
    <SpeakerButton
      Icon={Icon}
      label={message.text}
      variantName={name}
      width={width}
      testID={testID}
      onPress={handlePress}
    />
  );
});

/** `backButton` is 'home', 'back' or 'close'. */
export function Toolbar({ backButton, onBack, onHelp }) {
  const frame = useFrameLayout();
  const gap = frame.isOneHanded ? NARROW_GAP : GAP;
  const width = divideLength(frame.content.width, 4, gap);

  const testIdPrefix = backButton === 'close' ? 'display' : 'toolbar';

  function renderMessageButton(name, onSpoken) {
    return (
      <MessageButton
        key={name}
        name={name}
        width={width}
        testID={`${testIdPrefix}-${name}`}
        onSpoken={onSpoken}
      />
    );
  }

  const back = (
    <SpeakerButton
      key="back"
      changesLayout
      width={width}
      onPress={onBack}
      {...BACK_BUTTONS[backButton]}
    />
  );
  const help = renderMessageButton('help', onHelp);
  const yes = renderMessageButton('yes');
  const no = renderMessageButton('no');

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
