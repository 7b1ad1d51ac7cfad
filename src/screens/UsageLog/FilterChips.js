import { ChipGroup } from '../../components/ChipGroup';
import { LOG_FILTERS } from '../../domain/logRows';
import { strings } from '../../i18n/strings';

const { ar, en } = strings.usageLog;

const OPTIONS = LOG_FILTERS.map(filter => ({
  value: filter,
  label: ar.filters[filter],
  labelEn: en.filters[filter],
  testID: `log-filter-${filter}`,
}));

export function FilterChips({ filter, onChange }) {
  return (
    <ChipGroup
      layout="wrap"
      label={ar.filterGroup}
      options={OPTIONS}
      value={filter}
      onChange={onChange}
    />
  );
}
