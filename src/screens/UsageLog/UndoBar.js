import Undo2 from 'lucide-react-native/icons/undo-2';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EnglishLine } from '../../components/EnglishLine';
import { Fill, Row } from '../../components/Flex';
import { useTimeout } from '../../hooks/useTimeout';
import { strings } from '../../i18n/strings';

const { ar, en } = strings.usageLog;

const UNDO_TIMEOUT_MS = 10000;

export function UndoBar({ onUndo, onTimeout }) {
  useTimeout(onTimeout, UNDO_TIMEOUT_MS);

  return (
    <Row $gap={12}>
      <Fill accessible aria-live="polite">
        <AppText variant="title">{ar.entryDeleted}</AppText>
        <EnglishLine>{en.entryDeleted}</EnglishLine>
      </Fill>
      <Button
        variant="neutral"
        Icon={Undo2}
        label={ar.undo}
        labelEn={en.undo}
        onPress={onUndo}
      />
    </Row>
  );
}
