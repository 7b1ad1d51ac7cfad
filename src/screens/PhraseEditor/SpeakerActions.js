import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import styled from 'styled-components/native';
import { SpeakerButton } from '../../components/speaker/SpeakerButton';
import { Row } from '../../components/Flex';
import { divideLength } from '../../domain/layout/gridLayout';
import { GAP } from '../../domain/layout/sizes';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { strings } from '../../i18n/strings';

const Container = styled(Row)`
  justify-content: ${({ $isLeftHanded }) => ($isLeftHanded ? 'flex-end' : 'flex-start')};
`;

/**
 * Save and Cancel as speaker controls, on the side of the hand. They are
 * debounced, so a double tap cannot say Yes or No on the board underneath.
 */
export function SpeakerActions({ isSaving, onSave, onCancel }) {
  const { content, isLeftHanded } = useFrameLayout();
  const [containerWidth, setContainerWidth] = useState(content.width);
  const buttonProps = {
    changesLayout: true,
    disabled: isSaving,
    width: divideLength(Math.min(containerWidth, content.width), 2, GAP),
  };

  return (
    <Container
      $gap={GAP}
      $isLeftHanded={isLeftHanded}
      onLayout={event => setContainerWidth(event.nativeEvent.layout.width)}
    >
      <SpeakerButton
        testID="editor-cancel"
        Icon={X}
        label={strings.common.cancel}
        variantName="neutral"
        onPress={onCancel}
        {...buttonProps}
      />
      <SpeakerButton
        testID="editor-save"
        Icon={Check}
        label={strings.phraseEditor.save}
        variantName="primary"
        onPress={onSave}
        {...buttonProps}
      />
    </Container>
  );
}
