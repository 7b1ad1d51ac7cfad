import styled from 'styled-components/native';
import { ChipGroup } from '../../components/ChipGroup';
import { useAppActions } from '../../context/useAppActions';
import { useSetting } from '../../context/useAppState';
import { SETTING_VALUES } from '../../domain/documentSchema';
import { strings } from '../../i18n/strings';

const Container = styled.View`
  padding: 0 16px 16px;
`;

/** Selects a value for the setting `name`, then calls `onSelect`. */
export function SettingSegments({ name, onSelect }) {
  const selectedValue = useSetting(name);
  const { updateSettings } = useAppActions();
  const labels = strings.settings[name];

  function selectValue(value) {
    updateSettings({ [name]: value });
    onSelect?.();
  }

  return (
    <Container>
      <ChipGroup
        layout="equal"
        label={labels.title}
        options={SETTING_VALUES[name].map(value => ({
          value,
          label: labels[value],
        }))}
        value={selectedValue}
        onChange={selectValue}
      />
    </Container>
  );
}
