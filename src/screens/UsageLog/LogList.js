import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { useCarerContentStyle } from '../../components/CarerFrame';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { UnreadDataNotice } from '../../components/UnreadDataNotice';
import {
  filterLog,
  getDayPosition,
  sortNewestFirst,
} from '../../domain/logRows';
import {
  findCorrectedEntryIds,
  selectPainReadings,
} from '../../domain/painReadings';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { strings } from '../../i18n/strings';
import { DayHeading } from './DayHeading';
import { FilterChips } from './FilterChips';
import { LogRow } from './LogRow';
import { PainChartCard } from './PainChartCard';
import { LogDisabledNotice } from './LogDisabledNotice';

const { ar, en } = strings.usageLog;

const FILTERS_WITH_CHART = ['all', 'pain'];

// Two rows fit whole below the chart. The others render as the screen slides in.
const INITIAL_ROW_COUNT = 2;

export function LogList({ log, onDelete }) {
  const [filter, setFilter] = useState('all');
  const now = useCurrentTime();
  const contentStyle = useCarerContentStyle();
  const rows = useMemo(
    () => sortNewestFirst(filterLog(log, filter)),
    [log, filter],
  );
  const painReadings = useMemo(() => selectPainReadings(log, now), [log, now]);
  const correctedIds = useMemo(() => findCorrectedEntryIds(log), [log]);
  const hasChart =
    painReadings.week.length > 0 && FILTERS_WITH_CHART.includes(filter);

  function renderRow({ item: { entry }, index }) {
    const { dayStart, isFirst, isLast } = getDayPosition(rows, index);
    return (
      <>
        {isFirst && <DayHeading dayStart={dayStart} now={now} />}
        <LogRow
          entry={entry}
          isCorrected={correctedIds.has(entry.id)}
          isFirst={isFirst}
          isLast={isLast}
          onDelete={onDelete}
        />
      </>
    );
  }

  return (
    <FlatList
      testID="log-list"
      data={rows}
      keyExtractor={row => row.entry.id}
      renderItem={renderRow}
      ListHeaderComponent={
        <Column $gap={12}>
          <UnreadDataNotice />
          <LogDisabledNotice />
          <FilterChips filter={filter} onChange={setFilter} />
          {hasChart && <PainChartCard painReadings={painReadings} now={now} />}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          Icon={ListFilter}
          title={ar.noMatchTitle}
          titleEn={en.noMatchTitle}
          hint={ar.noMatchHint}
        >
          <Button
            variant="neutral"
            label={ar.showAll}
            labelEn={en.showAll}
            onPress={() => setFilter('all')}
          />
        </EmptyState>
      }
      contentContainerStyle={contentStyle}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={4}
      windowSize={5}
    />
  );
}
