import type { LocalizedText } from './language';
import { getTownships, type Township } from './townships';

export interface CountyArea {
  county: LocalizedText;
  townships: Township[];
  isWholeCounty: boolean;
}

export function groupByCounty(townshipCodes: readonly string[]): CountyArea[] {
  const codes = new Set(townshipCodes);
  const areas = new Map<string, CountyArea>();
  for (const township of getTownships()) {
    const { county } = township;
    const area = areas.get(county.en) ?? {
      county,
      townships: [],
      isWholeCounty: true,
    };
    areas.set(county.en, area);
    if (codes.has(township.code)) {
      area.townships.push(township);
    } else {
      area.isWholeCounty = false;
    }
  }
  return [...areas.values()].filter((area) => area.townships.length > 0);
}
