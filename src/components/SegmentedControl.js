import styled from 'styled-components/native';
import { Chip } from './Chip';

const Group = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const Segment = styled(Chip)`
  flex: 1;
`;

/** `options` is a list of `{ value, label, labelEn }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <Group accessibilityRole="radiogroup" accessibilityLabel={label}>
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          labelEn={option.labelEn}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}
