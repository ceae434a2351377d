import type {OsmTags} from './osmFeature.js';

// OPL is osmium's text format, with one object per line:
//   n42 Tbarrier=kerb,kerb=raised x144.96 y-37.81
// Separators inside a tag are escaped as %<hexadecimal code point>%.
const TAGS_FIELD = / T(\S*)/;
const POSITION_FIELDS = / x(\S+) y(\S+)/;

function unescapeText(text: string): string {
  return text.replace(/%([\da-f]+)%/g, (_, codePoint: string) =>
    String.fromCodePoint(parseInt(codePoint, 16)),
  );
}

function escapeText(text: string): string {
  return text.replace(
    /[\s,=%]/g,
    character => `%${character.charCodeAt(0).toString(16)}%`,
  );
}

export function hasOplTags(line: string): boolean {
  return line.includes('=');
}

export function parseOplTags(line: string): OsmTags {
  const pairs = TAGS_FIELD.exec(line)?.[1]?.split(',') ?? [];
  return Object.fromEntries(
    pairs.filter(Boolean).map(pair => pair.split('=').map(unescapeText)),
  );
}

export function replaceOplTags(line: string, tags: OsmTags): string {
  const pairs = Object.entries(tags).map(pair =>
    pair.map(escapeText).join('='),
  );
  return line.replace(TAGS_FIELD, () => ` T${pairs.join(',')}`);
}

export function parseOplPosition(line: string): [lng: number, lat: number] {
  const [, lng, lat] = POSITION_FIELDS.exec(line) ?? [];
  return [Number(lng), Number(lat)];
}
