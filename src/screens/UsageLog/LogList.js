import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, useState } from 'react';
import { SectionList } from 'react-native';
import { Button } from '../../components/Button';
import { useCarerContentStyle } from '../../components/CarerFrame';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import { UnreadDataNotice } from '../../components/UnreadDataNotice';
import { filterLog, groupLogByDay } from '../../domain/logSections';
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

// The first render holds only the cells that fill a phone's screen.
const INITIAL_CELL_COUNTS = { withChart: 4, withoutChart: 8 };

export function LogList({ log, onDelete }) {
  const [filter, setFilter] = useState('all');
  const now = useCurrentTime();
  const contentStyle = useCarerContentStyle();
  const sections = useMemo(
    () => groupLogByDay(filterLog(log, filter)),
    [log, filter],
  );
  const painReadings = useMemo(() => selectPainReadings(log, now), [log, now]);
  const correctedIds = useMemo(() => findCorrectedEntryIds(log), [log]);
  const hasChart =
    painReadings.week.length > 0 && FILTERS_WITH_CHART.includes(filter);

  return (
    <SectionList
      sections={sections}
      renderItem={({ item, index, section }) => (
        <LogRow
          entry={item}
          isCorrected={correctedIds.has(item.id)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onDelete={onDelete}
        />
      )}
      renderSectionHeader={({ section }) => (
        <DayHeading dayStart={section.dayStart} now={now} />
      )}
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
      initialNumToRender={
        hasChart
          ? INITIAL_CELL_COUNTS.withChart
          : INITIAL_CELL_COUNTS.withoutChart
      }
      maxToRenderPerBatch={4}
      windowSize={5}
      stickySectionHeadersEnabled={false}
    />
  );
}
