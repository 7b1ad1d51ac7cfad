import { useIsFocused } from '@react-navigation/native';
import styled from 'styled-components/native';
import { useServices } from '../../context/ServicesContext';
import { useIsSectionVisible } from '../../context/useRoutes';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { Fill } from '../Flex';
import { MessageBanner } from './MessageBanner';
import { ReadingArea } from './ReadingArea';
import { SpeakerHeader } from './SpeakerHeader';
import { Toolbar } from './Toolbar';

const Screen = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

function SectionToolbar() {
  const { routeStore } = useServices();
  return useIsSectionVisible('home') ? (
    <Toolbar backButton="home" onBack={routeStore.reset} />
  ) : (
    <Toolbar backButton="back" onBack={routeStore.goBack} />
  );
}

/** Stays mounted around every speaker screen. With `isYesNoOnly` it shows only the gear. */
export function SpeakerFrame({ isYesNoOnly, onOpenSettings, children }) {
  const { contentStart } = useFrameLayout();
  useKeepAwake(useIsFocused());

  return (
    <Screen>
      <SpeakerHeader
        isYesNoOnly={isYesNoOnly}
        onOpenSettings={onOpenSettings}
      />
      <ReadingArea isYesNoOnly={isYesNoOnly} />
      <Fill style={{ marginStart: contentStart }}>{children}</Fill>
      {!isYesNoOnly && <SectionToolbar />}
      <MessageBanner isYesNoOnly={isYesNoOnly} />
    </Screen>
  );
}
