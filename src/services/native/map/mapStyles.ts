import type {MapStyleElement} from 'react-native-maps';

import type {TileStyle} from '@/models/apiTypes';
import {MAP_COLORS} from '@/theme/tokens';

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return {featureType, elementType, stylers: [{color}]};
}

function createHidingRule(
  featureType: string,
  elementType: string,
): MapStyleElement {
  return {featureType, elementType, stylers: [{visibility: 'off'}]};
}

/** A later rule overrides an earlier one. */
function createMapStyle(colors: typeof MAP_COLORS.light): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    createColorRule('landscape.man_made', 'geometry.fill', colors.building),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.casing),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('road', 'geometry.fill', colors.road),
    createColorRule('road', 'geometry.stroke', colors.casing),
    createColorRule('transit.line', 'geometry', colors.casing),
    createColorRule('water', 'geometry', colors.water),
    createHidingRule('all', 'labels.icon'),
    createHidingRule('poi', 'labels'),
    createHidingRule('transit', 'labels'),
  ];
}

export const MAP_STYLES: Record<TileStyle, MapStyleElement[]> = {
  light: createMapStyle(MAP_COLORS.light),
  dark: createMapStyle(MAP_COLORS.dark),
  neutral: createMapStyle(MAP_COLORS.neutral),
};
