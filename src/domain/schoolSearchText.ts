import { normalizeSearchText } from './searchText';

// Longer terms precede the terms that they contain. The unfinished terms keep
// a school listed while its full name is being typed.
const CANONICAL_TERMS = new Map([
  ['國民中小學', '國中小'],
  ['國民中小', '國中小'],
  ['國民小學', '國小'],
  ['國民中學', '國中'],
  ['國民小', '國小'],
  ['國民中', '國中'],
  ['國民', '國'],
  ['中小學', '國中小'],
  ['小學', '國小'],
  ['女子高級中等學校', '女中'],
  ['女子高級中學', '女中'],
  ['高級工業職業學校', '高工'],
  ['高級商業職業學校', '高商'],
  ['高級中等學校', '高中'],
  ['高級中學', '高中'],
  ['高級中', '高中'],
  ['高級', '高'],
  ['中學', '高中'],
  ['幼稚園', '幼兒園'],
  ['財團法人', ''],
  ['國立', ''],
  ['私立', ''],
  ['市立', '市'],
  ['縣立', '縣'],
  ['municipal', ''],
  ['primary', 'elementary'],
]);
const TERM_PATTERN = new RegExp([...CANONICAL_TERMS.keys()].join('|'), 'g');

/** Gives the formal and the everyday spelling of a school name one form. */
export function normalizeSchoolText(text: string): string {
  return normalizeSearchText(text).replace(
    TERM_PATTERN,
    (term) => CANONICAL_TERMS.get(term) ?? term,
  );
}

/** Also drops the parts of an official name that the directory omits. */
export function normalizeSchoolQuery(query: string): string {
  return normalizeSchoolText(
    normalizeSearchText(query).replace(/^[市縣]立|委託.*$/g, ''),
  );
}
