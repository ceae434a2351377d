/** Each entry is a pattern for the start of a word. */
const RESTROOM_WORDS = {
  en: [
    '(rest|wash|bath) ?room',
    'toilet',
    'lavator',
    'loos?\\b',
    'wc\\b',
    'dunn(y|ies)',
    'stall',
    'cubicle',
    'urinal',
    'ostomy',
    'emergenc',
    'medical',
  ],
  fr: [
    'toilette',
    'salles? (de bain|d’eau)',
    'cabine',
    'sanitaire',
    'urinoir',
    'stomie',
    'urgence',
    'médica',
    'besoins',
  ],
  es: [
    'baño',
    'aseo',
    'inodoro',
    'retrete',
    'sanitario',
    'cubículo',
    'urinario',
    'ostomía',
    'emergencia',
    'médic',
    'necesidades',
  ],
};

/** Needs, attributes, room types and keys, which Social Discretion Mode keeps collapsed. */
const CONCEALED_WORDS = [
  '(my|your|\\d) needs?\\b',
  '(wheel)?chair',
  'shower',
  'sink',
  'chang(e|ing) (table|space)',
  'single[ -](room|occupancy)',
  '(family|accessible) room',
  'MLAK',
  'RADAR',
  'Eurokey',
];

function createWordPattern(words: string[]): RegExp {
  return new RegExp(`\\b(${words.join('|')})`, 'i');
}

export const RESTROOM_WORD_PATTERN = createWordPattern(
  Object.values(RESTROOM_WORDS).flat(),
);

export const REVEALING_WORD_PATTERN = createWordPattern([
  ...RESTROOM_WORDS.en,
  ...CONCEALED_WORDS,
]);
