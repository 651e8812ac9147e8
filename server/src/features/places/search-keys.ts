import { getRegionAbbreviation } from '@chef-hire/core/places/format-address';

const FULL_WORDS_BY_ABBREVIATION = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    pt: 'port',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    so: 'south',
    bch: 'beach',
    hts: 'heights',
    hgts: 'heights',
    jct: 'junction',
    lk: 'lake',
    pk: 'park',
    spgs: 'springs',
    twp: 'township',
    ave: 'avenue',
    blvd: 'boulevard',
    rd: 'road',
    nola: 'neworleans',
    okc: 'oklahomacity',
    philly: 'philadelphia',
    stl: 'saintlouis',
    fla: 'florida',
    ab: 'alberta',
    mb: 'manitoba',
    qc: 'quebec',
    sk: 'saskatchewan',
    qld: 'queensland',
  }),
);

/** The letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' }),
);

const ARTICLES = new Set(['the', 'el', 'la', 'las', 'le', 'les', 'los']);

/** Only large cities are known by their initials. */
const MIN_POPULATION_FOR_INITIALS = 150_000;

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => BASE_LETTERS.get(letter) ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

export function expandAbbreviation(word: string): string {
  return FULL_WORDS_BY_ABBREVIATION.get(word) ?? word;
}

/** A key has no spaces, so that "La Grange" and "LaGrange" are equal. */
export function createSearchKey(name: string): string {
  return splitSearchWords(name).map(expandAbbreviation).join('');
}

function listInitialsKeys(words: string[]): string[] {
  return words.length > 1 ? [words.map((word) => word.charAt(0)).join('')] : [];
}

/** Besides the full name: "Vegas" for Las Vegas, and "New York" and "NYC" for New York City. */
export function listCityKeys(name: string, regionName: string, population: number): string[] {
  const words = splitSearchWords(name);
  const [firstWord = '', ...otherWords] = words;
  const keys = [createSearchKey(name)];
  if (ARTICLES.has(firstWord)) keys.push(createSearchKey(otherWords.join(' ')));
  if (name === `${regionName} City`) keys.push(createSearchKey(regionName));
  if (population >= MIN_POPULATION_FOR_INITIALS) keys.push(...listInitialsKeys(words));
  return keys;
}

export function listRegionKeys(name: string, code: string): string[] {
  const abbreviation = getRegionAbbreviation(code).toLowerCase();
  const shortKeys = abbreviation ? [abbreviation] : listInitialsKeys(splitSearchWords(name));
  return [createSearchKey(name), ...shortKeys];
}
