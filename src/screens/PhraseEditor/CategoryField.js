import { ChipGroup } from '../../components/ChipGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { CUSTOM_PHRASE_CATEGORIES } from '../../domain/phraseCatalog';
import { strings } from '../../i18n/strings';

const OPTIONS = CUSTOM_PHRASE_CATEGORIES.map(category => ({
  value: category,
  label: strings.common.categories[category],
}));

export function CategoryField({ value, onChange }) {
  const label = strings.phraseEditor.category;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup
        layout="grid"
        label={label}
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
