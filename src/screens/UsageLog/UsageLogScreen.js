import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import { Button } from '../../components/Button';
import { CarerFrame } from '../../components/CarerFrame';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { UnreadDataNotice } from '../../components/UnreadDataNotice';
import { useAppState } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { ClearLogButton } from './ClearLogButton';
import { LogList } from './LogList';
import { LogDisabledNotice } from './LogDisabledNotice';
import { UndoBar } from './UndoBar';
import { useUndoableDeletion } from './useUndoableDeletion';

const { ar, en } = strings.usageLog;

export function UsageLogScreen({ navigation }) {
  const log = useAppState(state => state.document.log);
  const isReadOnly = useAppState(state => state.isReadOnly);
  const isEmpty = log.length === 0;
  const { deletedEntry, deleteEntry, undoDeletion, dismissUndo } =
    useUndoableDeletion();

  return (
    <CarerFrame
      testID="usage-log-screen"
      title={ar.title}
      titleEn={en.title}
      isScrollable={isEmpty}
      action={!isEmpty && <ClearLogButton onClear={dismissUndo} />}
      footer={
        <Column $gap={12}>
          {deletedEntry && (
            <UndoBar
              key={deletedEntry.id}
              onUndo={undoDeletion}
              onTimeout={dismissUndo}
            />
          )}
          <Button
            testID="log-report"
            variant="tonal"
            Icon={FileText}
            label={strings.report.ar.title}
            labelEn={strings.report.en.title}
            onPress={() => navigation.navigate('Report')}
          />
        </Column>
      }
    >
      {isEmpty ? (
        <>
          <UnreadDataNotice />
          <LogDisabledNotice />
          {!isReadOnly && (
            <EmptyState
              Icon={History}
              title={ar.emptyTitle}
              titleEn={en.emptyTitle}
              hint={ar.emptyHint}
            />
          )}
        </>
      ) : (
        <LogList log={log} onDelete={deleteEntry} />
      )}
    </CarerFrame>
  );
}
