import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import { useDeferredValue } from 'react';
import { Button } from '../../components/Button';
import { CarerFrame } from '../../components/CarerFrame';
import { EmptyState } from '../../components/EmptyState';
import { useAppState } from '../../context/useAppState';
import { strings } from '../../i18n/strings';
import { ClearLogButton } from './ClearLogButton';
import { LogList } from './LogList';
import { LogDisabledNotice } from './LogDisabledNotice';

const { ar, en } = strings.usageLog;

export function UsageLogScreen({ navigation }) {
  const log = useAppState(state => state.document.log);
  const isEmpty = log.length === 0;
  // The frame commits first, so the screen slides in while the list renders.
  const isListMounted = useDeferredValue(true, false);

  return (
    <CarerFrame
      testID="usage-log-screen"
      title={ar.title}
      titleEn={en.title}
      isScrollable={isEmpty}
      action={!isEmpty && <ClearLogButton />}
      footer={
        <Button
          testID="log-report"
          variant="tonal"
          Icon={FileText}
          label={strings.report.ar.title}
          labelEn={strings.report.en.title}
          onPress={() => navigation.navigate('Report')}
        />
      }
    >
      {isEmpty ? (
        <>
          <LogDisabledNotice />
          <EmptyState
            Icon={History}
            title={ar.emptyTitle}
            titleEn={en.emptyTitle}
            hint={ar.emptyHint}
          />
        </>
      ) : (
        isListMounted && <LogList log={log} />
      )}
    </CarerFrame>
  );
}
