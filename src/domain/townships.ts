import townshipRecords from '../data/generated/townships.json';
import type { Language, LocalizedText } from './language';
import { normalizeSearchText } from './searchText';

export interface Township {
  /** The Ministry of the Interior's 8-digit code. */
  code: string;
  name: LocalizedText;
  county: LocalizedText;
  /** A point in the inhabited part, which a centroid often is not. */
  lat: number;
  lon: number;
}

export interface TownshipAliases {
  township: Township;
  /** Normalized names of the township, with and without its county. */
  townshipAliases: string[];
  countyAliases: string[];
}

const townships: readonly Township[] = townshipRecords;
const townshipsByCode = new Map(
  townships.map((township) => [township.code, township]),
);
let cachedAliases: TownshipAliases[] | undefined;

export function getTownships(): readonly Township[] {
  return townships;
}

export function getTownship(code: string): Township | null {
  return townshipsByCode.get(code) ?? null;
}

export function formatTownship(township: Township, language: Language): string {
  if (language === 'zh-TW') {
    return `${township.county[language]} ${township.name[language]}`;
  }
  // Hsinchu and Chiayi are each the name of both a city and a county.
  const county = /^(Hsinchu|Chiayi) /.test(township.county.en)
    ? township.county.en
    : removeEnglishSuffix(township.county.en);
  return `${formatTownshipName(township, language)}, ${county}`;
}

/** The township without its county: "大安區" or "Da'an". */
export function formatTownshipName(
  township: Township,
  language: Language,
): string {
  const name = township.name[language];
  const requiresSuffix = /^(North|South|East|West|Central) | City$/.test(name);
  return requiresSuffix ? name : removeEnglishSuffix(name);
}

/**
 * Exact township names come first, then a county's townships, then partial
 * matches. A blank query matches every township.
 */
export function searchTownships(query: string): Township[] {
  const text = normalizeSearchText(query);
  const entries = getTownshipAliases();
  const matches = [
    ...entries.filter((entry) => entry.townshipAliases.includes(text)),
    ...entries.filter((entry) => entry.countyAliases.includes(text)),
    ...entries.filter((entry) =>
      entry.townshipAliases.some((alias) => alias.startsWith(text)),
    ),
  ];
  return [...new Set(matches.map((entry) => entry.township))];
}

export function getTownshipAliases(): readonly TownshipAliases[] {
  cachedAliases ??= townships.map(createAliases);
  return cachedAliases;
}

function createAliases(township: Township): TownshipAliases {
  const chineseNames = createChineseAliases(township.name['zh-TW']);
  const chineseCounties = createChineseAliases(township.county['zh-TW']);
  const englishNames = createEnglishAliases(township.name.en);
  const englishCounties = createEnglishAliases(township.county.en);
  return {
    township,
    townshipAliases: [
      ...combineAliases(chineseNames, chineseCounties),
      ...combineAliases(englishNames, englishCounties),
    ],
    countyAliases: [...chineseCounties, ...englishCounties],
  };
}

function combineAliases(names: string[], counties: string[]): string[] {
  const aliases = [...names];
  for (const name of names) {
    for (const county of counties) {
      aliases.push(county + name, name + county);
    }
  }
  return aliases;
}

function createChineseAliases(name: string): string[] {
  // A two-character name such as 東區 is never written without its suffix.
  return name.length > 2 ? [name, name.slice(0, -1)] : [name];
}

function createEnglishAliases(name: string): string[] {
  return [name, removeEnglishSuffix(name)].map(normalizeSearchText);
}

function removeEnglishSuffix(name: string): string {
  return name.replace(/ (District|Township|City|County)$/, '');
}
