import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import styled from 'styled-components/native';

import { OperationResultNotice } from '../../components/OperationResultNotice';
import { Dialog } from '../../components/Dialog';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n/strings';
import { useConfirmedOperation } from './useConfirmedOperation';

const NoticeArea = styled.View`
  padding: 12px 12px 0;
`;

export function EraseEverythingRow() {
  const { dataMaintenance } = useServices();
  const [resultCode, setResultCode] = useState(null);
  const erase = useConfirmedOperation(
    dataMaintenance.eraseEverything,
    setResultCode,
  );
  const labels = strings.storage.erase;

  return (
    <>
      {/* The row ends the screen, so a notice below it would be out of view. */}
      {resultCode && (
        <NoticeArea>
          <OperationResultNotice resultCode={resultCode} />
        </NoticeArea>
      )}
      <ListRow
        testID="settings-erase"
        Icon={Trash}
        tone="error"
        title={labels.title}
        subtitle={erase.isBusy ? labels.busy : labels.subtitle}
        disabled={erase.isBusy}
        onPress={erase.requestConfirmation}
      />
      <Dialog
        isDestructive
        Icon={Trash}
        title={labels.confirmTitle}
        message={labels.confirmMessage}
        confirmLabel={labels.confirm}
        {...erase.dialogProps}
      >
        <InlineNotice Icon={Archive} text={labels.backupAdvice} />
      </Dialog>
    </>
  );
}
