import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { SectionLabel } from '../../components/SectionLabel';
import { PHRASE_CATEGORIES } from '../../domain/phraseCatalog';
import { strings } from '../../i18n/strings';

const CATEGORIES = ['mine', ...PHRASE_CATEGORIES];

const Group = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

const Option = styled(Chip)`
  flex-grow: 1;
  width: 30%;
  padding: 2px 4px;
`;

export function CategoryField({ value, onChange }) {
  const label = strings.phraseEditor.category;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Group accessibilityRole="radiogroup" accessibilityLabel={label}>
        {CATEGORIES.map(category => (
          <Option
            key={category}
            label={strings.common.categories[category]}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Group>
    </>
  );
}
