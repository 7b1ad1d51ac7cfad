import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { LOG_FILTERS } from '../../domain/logSections';
import { strings } from '../../i18n/strings';

const { ar, en } = strings.usageLog;

const Group = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 4px;
`;

const FilterChip = styled(Chip)`
  flex-grow: 1;
  padding: 2px 4px;
`;

export function FilterChips({ filter, onChange }) {
  return (
    <Group accessibilityRole="radiogroup" accessibilityLabel={ar.filterGroup}>
      {LOG_FILTERS.map(option => (
        <FilterChip
          key={option}
          testID={`log-filter-${option}`}
          label={ar.filters[option]}
          labelEn={en.filters[option]}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </Group>
  );
}
