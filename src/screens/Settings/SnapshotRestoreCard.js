import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';

import { ActionCard } from '../../components/ActionCard';
import { OperationResultNotice } from '../../components/OperationResultNotice';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Fill, Row } from '../../components/Flex';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/useAppState';
import { hasRecoverableLossNotice } from '../../domain/recovery';
import { strings } from '../../i18n/strings';
import { useConfirmedOperation } from './useConfirmedOperation';

/** Offers the settings and phrases that survived a loss; otherwise absent. */
export function SnapshotRestoreCard() {
  const { dataMaintenance, documentStore } = useServices();
  const snapshot = useAppState(state => state.recoverableSnapshot);
  const hasLossNotice = useAppState(hasRecoverableLossNotice);
  const [resultCode, setResultCode] = useState(null);
  const restore = useConfirmedOperation(
    dataMaintenance.restoreSnapshot,
    setResultCode,
  );
  const discard = useConfirmedOperation(
    dataMaintenance.discardSnapshot,
    setResultCode,
  );
  const labels = strings.storage.snapshot;
  const notice = resultCode && (
    <OperationResultNotice resultCode={resultCode} />
  );

  // The loss notice points to this card, and would cover it.
  useEffect(() => {
    if (hasLossNotice) {
      documentStore.dismissNotice();
    }
  }, [hasLossNotice, documentStore]);

  if (snapshot === null) {
    return notice;
  }
  return (
    <ActionCard
      Icon={ArchiveRestore}
      tone="warning"
      title={labels.title}
      subtitle={labels.formatContents(snapshot.customPhrases.length)}
    >
      {notice}
      <Row $gap={8}>
        <Fill>
          <Button
            label={labels.restore}
            isBusy={restore.isBusy}
            disabled={discard.isBusy}
            onPress={restore.requestConfirmation}
          />
        </Fill>
        <Fill>
          <Button
            variant="neutral"
            label={labels.discard}
            isBusy={discard.isBusy}
            disabled={restore.isBusy}
            onPress={discard.requestConfirmation}
          />
        </Fill>
      </Row>
      <Dialog
        Icon={ArchiveRestore}
        title={labels.restoreTitle}
        message={labels.restoreMessage}
        confirmLabel={labels.restore}
        {...restore.dialogProps}
      />
      <Dialog
        isDestructive
        Icon={Trash}
        title={labels.discardTitle}
        message={labels.discardMessage}
        confirmLabel={labels.discard}
        {...discard.dialogProps}
      />
    </ActionCard>
  );
}
