import {hasStationWord} from '../../geography/stationNames.js';

const STREET_TYPES = new Map(
  Object.entries({
    Alley: 'Aly',
    Avenue: 'Ave',
    Boulevard: 'Blvd',
    Circuit: 'Cct',
    Close: 'Cl',
    Court: 'Ct',
    Crescent: 'Cres',
    Drive: 'Dr',
    Esplanade: 'Esp',
    Expressway: 'Expy',
    Freeway: 'Fwy',
    Grove: 'Gr',
    Highway: 'Hwy',
    Lane: 'Ln',
    Parade: 'Pde',
    Parkway: 'Pkwy',
    Place: 'Pl',
    Road: 'Rd',
    Square: 'Sq',
    Street: 'St',
    Terrace: 'Ter',
  }),
);

const DIRECTIONS = new Map(
  Object.entries({
    North: 'N',
    South: 'S',
    East: 'E',
    West: 'W',
    Northeast: 'NE',
    Northwest: 'NW',
    Southeast: 'SE',
    Southwest: 'SW',
  }),
);

/** Up to 16 characters that end at a space, or one longer word. */
const TEXT_LINE_PATTERN = /\S.{0,15}(?=\s|$)|\S+/g;

/** Shortens the street type and directions, unless they are the name itself ("The Esplanade", "West Street"). */
export function abbreviateStreetName(name: string): string {
  const words = name.split(' ');
  const typeIndex = words.length - (DIRECTIONS.has(words.at(-1) ?? '') ? 2 : 1);
  const streetType = STREET_TYPES.get(words[typeIndex] ?? '');
  if (!streetType || typeIndex === 0 || words[typeIndex - 1] === 'The') {
    return name;
  }
  return words
    .map((word, index) => {
      if (index === typeIndex) {
        return streetType;
      }
      const isAffix = index > typeIndex || (index === 0 && typeIndex > 1);
      return isAffix ? (DIRECTIONS.get(word) ?? word) : word;
    })
    .join(' ');
}

/** OpenStreetMap names a station after its street or suburb, which alone would read as that street or suburb. */
export function getStationLabel(name: string): string {
  return hasStationWord(name) ? name : `${abbreviateStreetName(name)} Station`;
}

export function wrapText(text: string): string[] {
  return text.match(TEXT_LINE_PATTERN) ?? [];
}
