import { getTownships, type Township } from '../src/domain/townships';

const ABBREVIATIONS = [
  ['國民中小學', '國中小'],
  ['國民小學', '國小'],
  ['國民中學', '國中'],
  ['國(中)小', '國中小'],
  ['國中(小)', '國中小'],
] as const;

/**
 * The name as parents say it. The app shows the township beside it, so the
 * county, township and public owner that start an official name are dropped.
 */
export function shortenChineseName(
  officialName: string,
  township: Township,
): string {
  const county = township.county['zh-TW'];
  const townshipNames = getTownships()
    .filter((other) => other.county['zh-TW'] === county)
    .map((other) => other.name['zh-TW'])
    .join('|');
  const name = officialName
    .replace(/\((委託|由).*$/, '')
    .replace(/^財團法人/, '')
    // 臺北市立大學 and 溪州鄉立幼兒園 have no other name than their owner's.
    .replace(
      new RegExp(`^(${county}立|[市縣]立|${county}(?!立))(?!大學|幼兒園)`),
      '',
    )
    .replace(new RegExp(`^(${townshipNames})(?=[^立]|立.國)`), '');
  return ABBREVIATIONS.reduce(
    (result, [term, abbreviation]) => result.replaceAll(term, abbreviation),
    name,
  );
}

export function shortenEnglishName(
  officialName: string,
  township: Township,
): string | null {
  if (!/[a-z]/i.test(officialName)) {
    return null;
  }
  const county = township.county.en.replace(/ (City|County)$/, '');
  return officialName
    .replaceAll('’', "'")
    .replace(new RegExp(`^${county}( (City|County|Municipal))+,? `, 'i'), '')
    .replace(/(School), .*(City|County|District|Township)$/, '$1');
}
