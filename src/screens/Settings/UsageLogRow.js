import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppState, useSetting } from '../../context/useAppState';
import { countEntriesOnDay } from '../../domain/logRows';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { strings } from '../../i18n/strings';

export function UsageLogRow({ onPress }) {
  const log = useAppState(state => state.document.log);
  const isLogEnabled = useSetting('logEnabled');
  const now = useCurrentTime();
  const todayCount = useMemo(() => countEntriesOnDay(log, now), [log, now]);
  const labels = strings.settings.usageLog;

  return (
    <ListRow
      testID="settings-log"
      Icon={History}
      title={strings.usageLog.ar.title}
      titleEn={strings.usageLog.en.title}
      subtitle={
        isLogEnabled ? labels.formatTodayCount(todayCount) : labels.disabled
      }
      onPress={onPress}
    />
  );
}
