import type {Queryable} from '../database/pool.js';

const SUGGESTIONS_PER_WORD = 3;
const MAX_CORRECTED_QUERY_COUNT = 32;
const MAX_CORRECTABLE_WORD_COUNT = 6;
/** A word with a digit may be a postal code, and a shorter word resembles too many others. */
const CORRECTABLE_WORD_PATTERN = /^\p{L}{3,}$/u;

async function getSpellings(
  database: Queryable,
  word: string,
): Promise<string[]> {
  if (!CORRECTABLE_WORD_PATTERN.test(word)) {
    return [word];
  }
  const {rows} = await database.query<{suggestion: string}>({
    name: 'suggest-place-words',
    text: 'SELECT suggest_place_words($1, $2) AS suggestion',
    values: [word, SUGGESTIONS_PER_WORD],
  });
  return [...new Set([word, ...rows.map(row => row.suggestion)])];
}

/** Returns the queries that result from replacing any of `words` with a similar or longer word of a place name. */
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
  return queries.filter(query => countCorrections(query) > 0);
}
