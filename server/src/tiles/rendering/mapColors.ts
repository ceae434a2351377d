import type {TileStyle} from '../../apiTypes.js';

const LIGHT_COLORS = {
  land: '#F3F2EE',
  building: '#E8E6E0',
  park: '#D5EBCB',
  water: '#B9DAF2',
  road: '#FFFFFF',
  casing: '#DEDBD3',
  rail: '#D2CFC7',
  label: '#6B6F7A',
  placeLabel: '#4B505C',
  parkLabel: '#456B42',
  waterLabel: '#355F82',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type MapColors = Record<ColorName, string>;

export const MAP_COLORS: Record<TileStyle, MapColors> = {
  light: LIGHT_COLORS,
  dark: {
    land: '#181B21',
    building: '#20242C',
    park: '#1A2B22',
    water: '#12283C',
    road: '#343A46',
    casing: '#14161B',
    rail: '#2B303A',
    label: '#9BA1AE',
    placeLabel: '#C3C8D3',
    parkLabel: '#82A88E',
    waterLabel: '#7C9FBF',
  },
  neutral: {
    land: '#F1F1F2',
    building: '#E7E7E9',
    park: '#E2E5E1',
    water: '#D6DADF',
    road: '#FFFFFF',
    casing: '#DDDDE0',
    rail: '#D0D0D4',
    label: '#6B6F7A',
    placeLabel: '#4B505C',
    parkLabel: '#5A5E69',
    waterLabel: '#5A5E69',
  },
};
