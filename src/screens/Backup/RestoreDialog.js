import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { Dialog } from '../../components/Dialog';
import { InlineNotice } from '../../components/InlineNotice';
import { useAppState } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { ContentCounts } from './ContentCounts';

/** Says what a verified backup holds and what it would replace. */
export function RestoreDialog({ backupFile, onConfirm, onCancel }) {
  const currentDocument = useAppState(state => state.document);
  const { customPhrases, log } = backupFile.document;

  return (
    <Dialog
      isVisible
      Icon={ArchiveRestore}
      title={strings.backup.confirmTitle}
      message={strings.backup.formatCreatedAt(backupFile.createdAt)}
      confirmLabel={strings.backup.confirm}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <ContentCounts customPhrases={customPhrases} />
      <InlineNotice
        tone="warning"
        text={strings.backup.formatReplacement(
          currentDocument.customPhrases.length,
        )}
      />
      {log.length === 0 ? (
        <InlineNotice text={strings.backup.logKept} />
      ) : (
        <InlineNotice
          tone="warning"
          text={strings.backup.formatLogReplacement(
            log.length,
            currentDocument.log.length,
          )}
        />
      )}
    </Dialog>
  );
}
