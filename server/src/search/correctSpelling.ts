import type {Queryable} from '../database/pool.js';

const SUGGESTIONS_PER_METHOD = 4;
const MAX_CORRECTED_QUERY_COUNT = 48;
const MAX_CORRECTABLE_WORD_COUNT = 6;
/** A word with a digit may be a postal code, which is never matched fuzzily. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,24}$/;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns each result of deleting, inserting, replacing or transposing one letter. */
function getSingleEdits(word: string): string[] {
  return Array.from({length: word.length + 1}, (_, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.map(letter => head + letter + tail),
      ...LETTERS.map(letter => head + letter + tail.slice(1)),
    ];
  }).flat();
}

async function getSpellings(
  database: Queryable,
  word: string,
): Promise<string[]> {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return [word];
  }
  const {rows} = await database.query<{suggestion: string}>({
    name: 'suggest-place-words',
    text: `SELECT suggest_place_words($1, string_to_array($2, ','), $3) AS suggestion`,
    values: [word, getSingleEdits(word).join(), SUGGESTIONS_PER_METHOD],
  });
  return [...new Set([word, ...rows.map(row => row.suggestion)])];
}

/** Returns each result of inserting or deleting one space between letters: "paloalto", "south bank". */
function getSpacingVariants(words: string[]): string[][] {
  const text = words.join(' ');
  return [...text.matchAll(/(?<=[a-z]{2}) ?(?=[a-z]{2})/g)].map(
    ({0: space, index}) =>
      `${text.slice(0, index)}${space ? '' : ' '}${text.slice(index + space.length)}`.split(
        ' ',
      ),
  );
}

/** Returns the queries that `words` may stand for, with similar or longer words of place names. */
export async function correctSpelling(
  database: Queryable,
  words: string[],
): Promise<string[][]> {
  if (words.length > MAX_CORRECTABLE_WORD_COUNT) {
    return [];
  }
  const countCorrections = (query: string[]) =>
    query.filter((word, index) => word !== words[index]).length;
  let queries: string[][] = [[]];
  for (const word of words) {
    const spellings = await getSpellings(database, word);
    queries = queries
      .flatMap(query => spellings.map(spelling => [...query, spelling]))
      .sort(
        (first, second) => countCorrections(first) - countCorrections(second),
      )
      .slice(0, MAX_CORRECTED_QUERY_COUNT);
  }
  return [
    ...queries.filter(query => countCorrections(query) > 0),
    ...getSpacingVariants(words),
  ];
}
