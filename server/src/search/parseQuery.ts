import {abbreviateWord, ABBREVIATIONS} from './normalizeText.js';

/** One way to read a query: a range of `place_terms`, and LIKE patterns for the place's qualifiers. */
export type Interpretation = {
  minTerm: string;
  maxTerm: string;
  /** The term of a place whose whole name was typed. */
  wholeTerm: string;
  qualifierPatterns?: string[];
  penalty: number;
};

const MAX_CODE_POINT = '\u{10FFFF}';
/** Outweighs any distance: in "Richmond CA", California ranks above Canada. */
const UNFINISHED_QUALIFIER_PENALTY = 6;
const MAX_QUALIFIER_WORD_COUNT = 7;

const HOUSE_NUMBER_PATTERN = /^(\d+[a-z]? )+(?=\S*[a-z])/;
/** Captures a ZIP code without its +4, a Canadian code without its second half, or a four-digit code. */
const POSTAL_CODE_PATTERN =
  /(?:^| )(?:(\d{5})(?: \d{1,4}|\d{4})?|([a-z]\d[a-z])(?: ?\d[a-z]?\d?)?|(\d{4}))(?: [a-z]+)*$/;

/** The last word may be unfinished, so "stre" also stands for the abbreviation of "street". */
function getLastWordPrefixes(word: string): string[] {
  const abbreviations = [...ABBREVIATIONS]
    .filter(([long, short]) => long.startsWith(word) && !short.startsWith(word))
    .map(([, short]) => `${short} `);
  return [...new Set([word, ...abbreviations])];
}

/** Reads `words` as the start of a name, and as a whole name followed by its locality, state or country. */
export function getInterpretations(words: string[]): Interpretation[] {
  const lastWord = words.at(-1);
  if (lastWord === undefined) {
    return [];
  }
  const leadingWords = words
    .slice(0, -1)
    .map(word => `${abbreviateWord(word)} `);
  const lastWordPrefixes = getLastWordPrefixes(lastWord);

  const nameInterpretations = lastWordPrefixes.map(prefix => {
    const minTerm = leadingWords.join('') + prefix;
    return {
      minTerm,
      maxTerm: minTerm + MAX_CODE_POINT,
      wholeTerm: `${words.map(abbreviateWord).join(' ')} `,
      penalty: 0,
    };
  });
  const qualifiedInterpretations = leadingWords
    .map((_, index) => index + 1)
    .slice(-MAX_QUALIFIER_WORD_COUNT)
    .flatMap(nameWordCount => {
      const term = leadingWords.slice(0, nameWordCount).join('');
      return [...lastWordPrefixes, `${lastWord} `].map(prefix => ({
        minTerm: term,
        maxTerm: term,
        wholeTerm: term,
        qualifierPatterns: [...leadingWords.slice(nameWordCount), prefix].map(
          word => `% ${word}%`,
        ),
        penalty:
          prefix === `${lastWord} ` && lastWord.length > 1
            ? 0
            : UNFINISHED_QUALIFIER_PENALTY,
      }));
    });
  return [...nameInterpretations, ...qualifiedInterpretations];
}

/** Splits an address into the parts that the index has: its street or town, and its postal code. */
export function getAddressParts(words: string[]): string[][] {
  const text = words.join(' ');
  const withoutHouseNumber = text.replace(HOUSE_NUMBER_PATTERN, '');
  const postalCode =
    POSTAL_CODE_PATTERN.exec(withoutHouseNumber)?.slice(1).join('') ?? '';
  return [withoutHouseNumber.replace(POSTAL_CODE_PATTERN, ''), postalCode]
    .filter(part => part !== '' && part !== text)
    .map(part => part.split(' '));
}
