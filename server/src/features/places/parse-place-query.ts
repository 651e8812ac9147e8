import { expandAbbreviation, splitSearchWords } from './search-keys';

interface SearchTerm {
  searchKey: string;
  /** The start of a region's key, or an empty string for any region. */
  regionKey: string;
  allowsPrefix: boolean;
}

/** One way to read a query. */
export interface Reading {
  terms: SearchTerm[];
  minPopulation?: number;
  /** The words before the terms: a street, or a neighbourhood. */
  skippedWords?: string[];
}

/** Bounds the number of terms. The longest names with their region have about this many words. */
const MAX_WORD_COUNT = 10;

/** A shorter word at the end of an unfinished address, such as "N" or "Ct", is not its city. */
const MIN_CITY_KEY_LENGTH = 3;

/** A loose reading matches only cities of this size, because most common words name some village. */
const LARGE_CITY_POPULATION = 100_000;

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
/** The ways to end a query that name no place of their own. */
const IGNORED_SUFFIXES = ['state', 'usa', 'us', 'u s a', 'u s', 'united states of america', 'uk'];

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

function removeIgnoredSuffix(words: string[], countries: string[]): string[] {
  const text = words.join(' ');
  const suffix = countries
    .map((country) => splitSearchWords(COUNTRY_NAMES.of(country) ?? country).join(' '))
    .concat(IGNORED_SUFFIXES)
    .find((name) => text.endsWith(` ${name}`));
  return suffix ? splitSearchWords(text.slice(0, -suffix.length)) : words;
}

/** "mt" is Mount or Montana, and a final "st" is Saint or the start of Stockton. */
function listSpellings(words: string[]): string[] {
  const expandedWords = words.map(expandAbbreviation);
  const spellings = [words, expandedWords, [...expandedWords.slice(0, -1), ...words.slice(-1)]];
  return [...new Set(spellings.map((spelling) => spelling.join('')))];
}

/** Tries every split of `words` into a name and the region that follows it. */
function listNameTerms(words: string[]): SearchTerm[] {
  return words.flatMap((_word, index) =>
    listSpellings(words.slice(0, index + 1)).flatMap((searchKey) =>
      listSpellings(words.slice(index + 1)).map((regionKey) => ({
        searchKey,
        regionKey,
        allowsPrefix: regionKey === '',
      })),
    ),
  );
}

/** The data may hold only the first part of a postcode such as 60622-1234 or SW1A 1AA. */
function listPostcodeTerms(words: string[], allowsPrefix: boolean): SearchTerm[] {
  const [firstPart] = words;
  if (firstPart === undefined) return [];
  return [
    { searchKey: words.join(''), regionKey: '', allowsPrefix },
    { searchKey: firstPart, regionKey: '', allowsPrefix: false },
  ];
}

/** Each reading skips one more leading word, which finds the city in "1500 N Damen Ave, Chicago". */
function listTrailingCityReadings(words: string[], minPopulation: number): Reading[] {
  return words.flatMap((_word, index) => {
    const cityWords = words.slice(index);
    if (index === 0 || cityWords.join('').length < MIN_CITY_KEY_LENGTH) return [];
    const terms = listNameTerms(cityWords).map((term) => ({ ...term, allowsPrefix: false }));
    return { terms, minPopulation, skippedWords: words.slice(0, index) };
  });
}

/** A city that is still being typed after a comma: "Wicker Park, Chic". */
function listUnfinishedCityReadings(query: string): Reading[] {
  const [skippedWords, cityWords = []] = query.split(',').slice(-2).map(splitSearchWords);
  if (cityWords.join('').length < MIN_CITY_KEY_LENGTH) return [];
  const terms = listNameTerms(cityWords.slice(0, MAX_WORD_COUNT));
  return [{ terms, minPopulation: LARGE_CITY_POPULATION, skippedWords }];
}

/** Returns the readings of `query`, the most literal first. The first one that matches is used. */
export function parsePlaceQuery(query: string, countries: string[]): Reading[] {
  const words = removeIgnoredSuffix(splitSearchWords(query), countries).slice(-MAX_WORD_COUNT);
  const nameEndIndex = words.findLastIndex((word) => !hasDigit(word)) + 1;
  const nameWords = words.slice(0, nameEndIndex);
  const nameTerms = listNameTerms(nameWords);
  const nameStartIndex = nameWords.findIndex((word) => !hasDigit(word));
  const isAddressLike = /[\d,]/.test(query);
  // A shortened name before its region: "San Fran, CA".
  const shortenedNameTerms = nameTerms
    .filter((term) => !term.allowsPrefix)
    .map((term) => ({ ...term, allowsPrefix: true }));

  return [
    { terms: [...nameTerms, ...listPostcodeTerms(words.slice(nameEndIndex), true)] },
    { terms: shortenedNameTerms },
    ...listTrailingCityReadings(nameWords, isAddressLike ? 0 : LARGE_CITY_POPULATION),
    ...listUnfinishedCityReadings(query),
    // A leading number is more often a house number than a postcode, as it is in "10115 Berlin".
    { terms: listPostcodeTerms(nameWords.slice(0, nameStartIndex), false) },
  ];
}
