import type {PlaceType} from '../../apiTypes.js';
import {getInvalidPositionReason, parseCoordinates} from '../coordinates.js';
import {MAX_PLACE_NAME_LENGTH, type PlaceRecord} from './placeRecords.js';
import type {StateRecord} from './stateRecords.js';

export type GeonamesRow =
  {place?: PlaceRecord; state?: StateRecord} | {skipReason: string};

export type GeonamesFormat = {
  fieldCount: number;
  /** GeoNames files have no header, so a format is recognised by its rows' first field. */
  firstFieldPattern: RegExp;
  getCountryCode: (values: string[]) => string | undefined;
  parseRow: (values: string[], countryCode: string) => GeonamesRow;
};

const MIN_CITY_POPULATION = 50_000;
const MIN_ACRONYM_POPULATION = 500_000;
const DEFAULT_POPULATION = 300;
const SUBURB_FEATURE_CODE = 'PPLX';
/** Historical, abandoned and destroyed places. */
const UNINHABITED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

function createPlaceRow(
  place: Omit<PlaceRecord, 'geometry' | 'areaKey'>,
  [latitude = '', longitude = '']: string[],
  state?: StateRecord,
): GeonamesRow {
  const {lat, lng} = parseCoordinates(latitude, longitude);
  const skipReason = getInvalidPositionReason({lat, lng});
  if (skipReason) {
    return {skipReason};
  }
  if (place.name === '' || place.name.length > MAX_PLACE_NAME_LENGTH) {
    return {
      skipReason: `name must have 1 to ${MAX_PLACE_NAME_LENGTH} characters`,
    };
  }
  return {
    place: {
      ...place,
      areaKey: place.countryCode,
      geometry: {type: 'Point', coordinates: [lng, lat]},
    },
    state,
  };
}

function getCityType(featureCode: string, population: number): PlaceType {
  if (featureCode === SUBURB_FEATURE_CODE) {
    return 'suburb';
  }
  return population >= MIN_CITY_POPULATION ? 'city' : 'town';
}

function parseCityRow(values: string[], countryCode: string): GeonamesRow {
  const [sourceId = '', name = '', asciiName = '', alternateNames = ''] =
    values;
  const [featureClass, featureCode = '', , , stateCode] = values
    .slice(6)
    .map(value => value.toUpperCase());
  if (featureClass !== 'P' || UNINHABITED_FEATURE_CODES.includes(featureCode)) {
    return {skipReason: 'not a populated place'};
  }
  const populationText = values[14] ?? '';
  if (!/^\d*$/.test(populationText)) {
    return {skipReason: 'population is not a plain whole number'};
  }
  const population = Number(populationText) || DEFAULT_POPULATION;
  const acronyms = alternateNames
    .split(',')
    .filter(
      alternateName =>
        population >= MIN_ACRONYM_POPULATION &&
        /^[A-Z]{2,3}$/.test(alternateName),
    );
  return createPlaceRow(
    {
      source: 'geonamesCity',
      sourceId,
      name,
      alternativeNames: [asciiName, ...acronyms],
      placeType: getCityType(featureCode, population),
      countryCode,
      stateCode: stateCode || undefined,
      importance: Math.log10(population),
    },
    values.slice(4),
  );
}

function parsePostalRow(values: string[], countryCode: string): GeonamesRow {
  const [, postalCode = '', , , stateCode] = values.map(value =>
    value.toUpperCase(),
  );
  const [, , placeName = '', stateName = ''] = values;
  if (!/^[A-Z\d][A-Z\d -]{1,19}$/.test(postalCode)) {
    return {skipReason: 'postal code is missing or malformed'};
  }
  if (/^[ADF]PO\b/.test(placeName)) {
    return {skipReason: 'military or diplomatic post office'};
  }
  const source = 'geonamesPostal';
  // A numeric code is listed under its town. An alphanumeric prefix is listed under a description of its district.
  const placeType = /^\d+$/.test(postalCode) ? 'town' : 'postalCode';
  return createPlaceRow(
    {
      source,
      sourceId: `${postalCode} ${placeName}`,
      name: placeName.replace(/\s*\(.*/, ''),
      alternativeNames: [],
      placeType,
      countryCode,
      stateCode: stateCode || undefined,
      postalCode,
      importance: Math.log10(DEFAULT_POPULATION),
    },
    values.slice(9),
    stateCode && stateName
      ? {source, countryCode, stateCode, name: stateName}
      : undefined,
  );
}

function parseStateRow(
  [code = '', name]: string[],
  countryCode: string,
): GeonamesRow {
  const stateCode = code.slice(`${countryCode}.`.length).toUpperCase();
  return name
    ? {state: {source: 'geonamesAdmin1', countryCode, stateCode, name}}
    : {skipReason: 'state name is missing'};
}

export const GEONAMES_FORMATS: GeonamesFormat[] = [
  {
    fieldCount: 19,
    firstFieldPattern: /^\d{1,12}$/,
    getCountryCode: values => values[8],
    parseRow: parseCityRow,
  },
  {
    fieldCount: 12,
    firstFieldPattern: /^[A-Z]{2}$/i,
    getCountryCode: values => values[0],
    parseRow: parsePostalRow,
  },
  {
    fieldCount: 4,
    firstFieldPattern: /^[A-Z]{2}\.[\w-]{1,20}$/i,
    getCountryCode: values => values[0]?.slice(0, 2),
    parseRow: parseStateRow,
  },
];
