import styled from 'styled-components/native';
import { Chip } from './Chip';

const LAYOUTS = {
  // One line of equal widths.
  equal: { groupStyle: { gap: 8 }, chipStyle: { flex: 1 } },
  // Three columns.
  grid: {
    groupStyle: { flexWrap: 'wrap', gap: 8 },
    chipStyle: { flexGrow: 1, width: '30%' },
    isCompact: true,
  },
  // Widths follow the labels, and stretch to fill each line.
  wrap: {
    groupStyle: { flexWrap: 'wrap', gap: 4 },
    chipStyle: { flexGrow: 1 },
    isCompact: true,
  },
  // Widths follow the labels, beside other content.
  inline: { groupStyle: { gap: 4 } },
};

const Group = styled.View`
  flex-direction: row;
`;

/** A single choice among `options`, a list of `{ value, label, labelEn, testID }`. */
export function ChipGroup({ label, layout, options, value, onChange }) {
  const { groupStyle, chipStyle, isCompact } = LAYOUTS[layout];
  return (
    <Group
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={groupStyle}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          testID={option.testID}
          label={option.label}
          labelEn={option.labelEn}
          isCompact={isCompact}
          isSelected={option.value === value}
          style={chipStyle}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}
