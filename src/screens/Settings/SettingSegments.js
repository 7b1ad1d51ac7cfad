import styled from 'styled-components/native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppActions } from '../../context/useAppActions';
import { useSetting } from '../../context/useAppState';
import { strings } from '../../i18n/strings';

const Container = styled.View`
  padding: 0 16px 16px;
`;

/** Selects one of `values` for the setting `name`, then calls `onSelect`. */
export function SettingSegments({ name, values, onSelect }) {
  const selectedValue = useSetting(name);
  const { updateSettings } = useAppActions();
  const labels = strings.settings[name];

  function selectValue(value) {
    updateSettings({ [name]: value });
    onSelect?.();
  }

  return (
    <Container>
      <SegmentedControl
        label={labels.title}
        options={values.map(value => ({ value, label: labels[value] }))}
        value={selectedValue}
        onChange={selectValue}
      />
    </Container>
  );
}
