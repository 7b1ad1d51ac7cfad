import { strings } from '../../i18n/strings';

const { categories, appName } = strings.common;
const { pain, spelling, yesNoTitle, urgentTitle } = strings.speaker;

function createSection(id, label, title = label) {
  return {
    id,
    label,
    title,
    picture: { type: 'pictogram', icon: `category_${id}` },
  };
}

function createCategorySection(id) {
  return createSection(id, categories[id]);
}

/** The sections that Home opens, in the order of its tiles. */
export const MENU_SECTIONS = [
  createCategorySection('basic_needs'),
  createCategorySection('feelings'),
  createCategorySection('body_parts'),
  createCategorySection('time'),
  createCategorySection('numbers'),
  createCategorySection('mine'),
  createSection('pain', pain.tileLabel, pain.title),
  createSection('spell', spelling.title),
  createSection('yesno', yesNoTitle),
  createCategorySection('conversation'),
];

/** The sections that Home opens, the most pressing first. */
export const SECTION_IDS_BY_PRIORITY = [
  'basic_needs',
  'pain',
  'body_parts',
  'feelings',
  'conversation',
  'mine',
  'spell',
  'yesno',
  'time',
  'numbers',
];

const SECTIONS = [
  ...MENU_SECTIONS,
  createSection('urgent', urgentTitle),
  { id: 'home', title: appName, picture: null },
];

export function findSection(sectionId) {
  return SECTIONS.find(section => section.id === sectionId);
}
