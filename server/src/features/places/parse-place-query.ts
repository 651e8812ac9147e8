import { expandAbbreviation, splitSearchWords } from './search-keys';

/** One way to read a query. */
export interface SearchTerm {
  searchKey: string;
  /** The start of a region's key, or an empty string for any region. */
  regionKey: string;
  allowsPrefix: boolean;
}

/** Bounds the number of terms. The longest names with their region have about this many words. */
const MAX_WORD_COUNT = 10;

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_ALIASES = ['usa', 'us', 'u s a', 'u s', 'united states of america', 'uk'];

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

function removeCountry(words: string[], countries: string[]): string[] {
  const text = words.join(' ');
  const countryName = countries
    .map((country) => splitSearchWords(COUNTRY_NAMES.of(country) ?? country).join(' '))
    .concat(COUNTRY_ALIASES)
    .find((name) => text.endsWith(` ${name}`));
  return countryName ? splitSearchWords(text.slice(0, -countryName.length)) : words;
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

/**
 * Returns groups of terms, the most literal reading first. Each later group skips one more leading word,
 * which finds the city in "1500 N Damen Ave, Chicago".
 */
export function parsePlaceQuery(query: string, countries: string[]): SearchTerm[][] {
  const words = removeCountry(splitSearchWords(query), countries).slice(-MAX_WORD_COUNT);
  const nameEndIndex = words.findLastIndex((word) => !hasDigit(word)) + 1;
  const nameWords = words.slice(0, nameEndIndex);
  const [literalTerms = [], ...fallbackGroups] = nameWords.map((_word, index) =>
    listNameTerms(nameWords.slice(index)),
  );

  // A leading number is a postcode in "10115 Berlin" and a house number in "1500 N Damen Ave".
  const leadingWords = nameWords.slice(
    0,
    nameWords.findIndex((word) => !hasDigit(word)),
  );
  return [
    [...literalTerms, ...listPostcodeTerms(words.slice(nameEndIndex), true)],
    ...fallbackGroups.map((terms) => terms.map((term) => ({ ...term, allowsPrefix: false }))),
    listPostcodeTerms(leadingWords, false),
  ];
}
