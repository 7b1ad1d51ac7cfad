import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { EnglishLine } from '../../components/EnglishLine';
import { Touchable } from '../../components/Touchable';
import { useAppActions } from '../../context/useAppActions';
import { strings } from '../../i18n/strings';
import { MIN_CARER_TARGET_SIZE } from '../../theme/theme';

const { ar, en } = strings.usageLog;

const Target = styled(Touchable)`
  min-height: ${MIN_CARER_TARGET_SIZE}px;
  justify-content: center;
  padding: 0 10px;
`;

/** Its text size is fixed, so that the title beside it keeps one line on a small phone. */
export function ClearLogButton({ onClear }) {
  const { clearLog } = useAppActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear() {
    setIsConfirming(false);
    clearLog();
    onClear();
  }

  return (
    <>
      <Target
        testID="log-clear"
        accessibilityLabel={ar.clearAll}
        onPress={() => setIsConfirming(true)}
      >
        <AppText size={15} isBold color="error" align="center">
          {ar.clearAll}
        </AppText>
        <EnglishLine size={12} color="error" align="center">
          {en.clearAll}
        </EnglishLine>
      </Target>
      <Dialog
        isVisible={isConfirming}
        isDestructive
        Icon={Trash}
        title={ar.clearTitle}
        titleEn={en.clearTitle}
        message={ar.clearMessage}
        confirmLabel={ar.clearConfirm}
        confirmLabelEn={en.clearConfirm}
        cancelLabelEn={en.cancel}
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
