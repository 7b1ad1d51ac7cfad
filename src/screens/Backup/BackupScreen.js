import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';

import { ActionCard } from '../../components/ActionCard';
import { AppText } from '../../components/AppText';
import { OperationResultNotice } from '../../components/OperationResultNotice';
import { Button } from '../../components/Button';
import { CarerFrame } from '../../components/CarerFrame';
import { Column } from '../../components/Flex';
import { InlineNotice } from '../../components/InlineNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppState } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { ExportCard } from './ExportCard';
import { RestoreDialog } from './RestoreDialog';
import { TaskProgress } from './TaskProgress';
import { useBackupTask } from './useBackupTask';

// Progress is not a modal: iOS would close a share sheet along with it.
function renderFooter({ progress, resultCode, isLogOmitted, cancelTask }) {
  if (progress) {
    return <TaskProgress {...progress} onCancel={cancelTask} />;
  }
  return (
    resultCode && (
      <Column $gap={8}>
        <OperationResultNotice resultCode={resultCode} />
        {isLogOmitted && <InlineNotice text={strings.backup.logOmitted} />}
      </Column>
    )
  );
}

export function BackupScreen() {
  const task = useBackupTask();
  const isReadOnly = useAppState(state => state.isReadOnly);
  const isDisabled = isReadOnly || Boolean(task.progress);

  return (
    <CarerFrame title={strings.backup.title} footer={renderFooter(task)}>
      {isReadOnly && (
        <InlineNotice tone="warning" text={strings.backup.readOnly} />
      )}

      <SectionLabel>{strings.backup.exportSection}</SectionLabel>
      <ExportCard disabled={isDisabled} onExport={task.exportBackup} />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {strings.backup.privacy}
      </AppText>

      <SectionLabel>{strings.backup.importSection}</SectionLabel>
      <ActionCard
        Icon={ArchiveRestore}
        title={strings.backup.importTitle}
        subtitle={strings.backup.importHint}
      >
        <Button
          testID="backup-import"
          variant="tonal"
          Icon={FolderOpen}
          label={strings.backup.import}
          disabled={isDisabled}
          onPress={task.pickBackup}
        />
      </ActionCard>

      {task.backupFile && (
        <RestoreDialog
          backupFile={task.backupFile}
          onConfirm={task.confirmRestore}
          onCancel={task.declineRestore}
        />
      )}
    </CarerFrame>
  );
}
