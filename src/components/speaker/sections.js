import { strings } from '../../i18n/strings';

const { categories, appName } = strings.common;
const { pain, spelling, yesNoTitle, urgentTitle } = strings.speaker;

function createSection(id, routeName, label, title = label) {
  return {
    id,
    routeName,
    label,
    title,
    picture: { type: 'pictogram', icon: `category_${id}` },
  };
}

function createCategorySection(id) {
  return createSection(id, 'Category', categories[id]);
}

/** The sections that Home opens, in the order of its tiles. */
export const MENU_SECTIONS = [
  createCategorySection('basic_needs'),
  createCategorySection('feelings'),
  createCategorySection('body_parts'),
  createCategorySection('time'),
  createCategorySection('numbers'),
  createCategorySection('mine'),
  createSection('pain', 'PainScale', pain.tileLabel, pain.title),
  createSection('spell', 'Spelling', spelling.title),
  createSection('yesno', 'YesNo', yesNoTitle),
  createCategorySection('conversation'),
];

const SECTIONS = [
  ...MENU_SECTIONS,
  createSection('urgent', 'Urgent', urgentTitle),
  { id: 'home', title: appName, picture: null },
];

export function findSection(sectionId) {
  return SECTIONS.find(section => section.id === sectionId) ?? null;
}
