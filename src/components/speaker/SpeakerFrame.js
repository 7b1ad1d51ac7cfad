import { useIsFocused } from '@react-navigation/native';
import styled from 'styled-components/native';
import { computeCaptionLayout } from '../../domain/layout/captionLayout';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { Fill } from '../Flex';
import { MessageBanner } from './MessageBanner';
import { ReadingArea } from './ReadingArea';
import { SpeakerHeader } from './SpeakerHeader';

const Screen = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

/**
 * Stays mounted around every speaker screen. `section` is null in the locked
 * Yes/No mode. `isReadingContentPinned` keeps the caption in the header, so that
 * it does not replace `readingContent`.
 */
export function SpeakerFrame({
  section,
  readingContent,
  isReadingContentPinned,
  toolbar,
  onOpenSettings,
  children,
}) {
  const frame = useFrameLayout();
  const captionLayout = computeCaptionLayout(
    frame,
    frame.isOneHanded && !isReadingContentPinned,
  );
  useKeepAwake(useIsFocused());

  return (
    <Screen>
      <SpeakerHeader
        section={section}
        captionLayout={captionLayout}
        onOpenSettings={onOpenSettings}
      />
      <ReadingArea section={section} captionLayout={captionLayout}>
        {readingContent}
      </ReadingArea>
      <Fill>{children}</Fill>
      {toolbar}
      <MessageBanner captionLayout={captionLayout} />
    </Screen>
  );
}
