/** Names and queries both reduce to the short form, so either spelling finds the other. */
export const ABBREVIATIONS = new Map([
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['center', 'ctr'],
  ['centre', 'ctr'],
  ['court', 'ct'],
  ['crescent', 'cres'],
  ['drive', 'dr'],
  ['east', 'e'],
  ['fort', 'ft'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['mount', 'mt'],
  ['north', 'n'],
  ['parade', 'pde'],
  ['parkway', 'pkwy'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['south', 's'],
  ['square', 'sq'],
  ['station', 'stn'],
  ['street', 'st'],
  ['terrace', 'tce'],
  ['west', 'w'],
  ['first', '1st'],
  ['second', '2nd'],
  ['third', '3rd'],
  ['fourth', '4th'],
  ['fifth', '5th'],
  ['sixth', '6th'],
  ['seventh', '7th'],
  ['eighth', '8th'],
  ['ninth', '9th'],
  ['tenth', '10th'],
]);

/** Returns lowercase words without accents, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻ`]/gu, '')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replaceAll('&', ' and ');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

export function normalizeText(text: string): string {
  return splitWords(text).map(abbreviateWord).join(' ');
}
