/** OpenStreetMap usually names a station after its street or suburb, without the word "Station". */
export function hasStationWord(name: string): boolean {
  return /\b(station|terminal|gare)\b/i.test(name);
}
