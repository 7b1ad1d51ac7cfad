import Delete from 'lucide-react-native/icons/delete';
import Eraser from 'lucide-react-native/icons/eraser';
import Space from 'lucide-react-native/icons/space';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import styled from 'styled-components/native';
import { SpeakerButton } from '../../components/speaker/SpeakerButton';
import { Row } from '../../components/Flex';
import { useServices } from '../../context/ServicesContext';
import { NARROW_GAP } from '../../domain/layout/sizes';
import { createSpelledMessage } from '../../domain/phraseCatalog';
import { useSpeakMessage } from '../../hooks/useSpeakMessage';
import { strings } from '../../i18n/strings';
import { SaveKey } from './SaveKey';
import {
  useIsStripEmpty,
  useSpellingState,
} from '../../context/useSpellingState';

const Mirrored = styled.View`
  transform: scaleX(-1);
`;

// Deleting moves to the right in Arabic.
function DeleteIcon(iconProps) {
  return (
    <Mirrored>
      <Delete {...iconProps} />
    </Mirrored>
  );
}

export function ActionKeys({ keySize, hasSaveKey }) {
  const { spellingStore } = useServices();
  const speakMessage = useSpeakMessage();
  const isEmpty = useIsStripEmpty();
  const hasClearedText = useSpellingState(
    state => state.clearedTexts.length > 0,
  );
  const canUndo = isEmpty && hasClearedText;
  const labels = strings.speaker.spelling;

  function speakStrip() {
    speakMessage(createSpelledMessage(spellingStore.getState().text.trim()));
  }

  return (
    <Row $gap={NARROW_GAP}>
      <SpeakerButton
        Icon={Volume2}
        label={labels.speak}
        variantName="primary"
        {...keySize}
        disabled={isEmpty}
        testID="spell-speak"
        onPress={speakStrip}
      />
      <SpeakerButton
        Icon={Space}
        label={labels.space}
        {...keySize}
        testID="spell-space"
        onPress={spellingStore.appendSpace}
      />
      <SpeakerButton
        Icon={DeleteIcon}
        label={labels.delete}
        {...keySize}
        testID="spell-delete"
        onPress={spellingStore.deleteCharacter}
      />
      <SpeakerButton
        Icon={canUndo ? Undo2 : Eraser}
        label={canUndo ? labels.undo : labels.clear}
        variantName={canUndo ? 'accent' : 'tile'}
        {...keySize}
        testID="spell-clear"
        onPress={canUndo ? spellingStore.undoClear : spellingStore.clearText}
      />
      {hasSaveKey && <SaveKey {...keySize} />}
    </Row>
  );
}
