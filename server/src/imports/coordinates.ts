import type {Coordinates} from '../apiTypes.js';

/** Degrees have no thousands separator, so a comma is always a decimal mark. */
function parseDegrees(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(',', '.')
    .replace('−', '-');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(normalizedText)
    ? Number(normalizedText)
    : NaN;
}

export function parseCoordinates(
  latitudeText: string,
  longitudeText: string,
): Coordinates {
  return {lat: parseDegrees(latitudeText), lng: parseDegrees(longitudeText)};
}

/** The reason to skip a row at `point`, or undefined when the position is usable. */
export function getInvalidPositionReason({
  lat,
  lng,
}: Coordinates): string | undefined {
  // NaN fails both comparisons.
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!isInRange) {
    return 'latitude or longitude is missing or not in WGS 84 degrees';
  }
  return lat === 0 && lng === 0 ? 'position is 0,0' : undefined;
}
