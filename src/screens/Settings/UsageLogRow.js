import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppState, useSetting } from '../../context/useAppState';
import { groupLogByDay } from '../../domain/logSections';
import { strings } from '../../i18n/strings';

export function UsageLogRow({ onPress }) {
  const log = useAppState(state => state.document.log);
  const isLogEnabled = useSetting('logEnabled');
  const days = useMemo(() => groupLogByDay(log), [log]);
  const todayStart = new Date().setHours(0, 0, 0, 0);
  const today = days.find(day => day.dayStart === todayStart);
  const labels = strings.settings.usageLog;

  return (
    <ListRow
      testID="settings-log"
      Icon={History}
      title={strings.usageLog.ar.title}
      titleEn={strings.usageLog.en.title}
      subtitle={
        isLogEnabled
          ? labels.formatTodayCount(today?.data.length ?? 0)
          : labels.disabled
      }
      onPress={onPress}
    />
  );
}
