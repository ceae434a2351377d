import type {Maneuver, RouteRequest, RouteStep} from '../apiTypes.js';
import {convertToWholeMeters} from './distance.js';
import type {Leg} from './valhalla.js';

export type Language = NonNullable<RouteRequest['language']>;

/** Values of DirectionsLeg.Maneuver.Type in Valhalla's directions.proto. The rest are `straight`. */
const VALHALLA_MANEUVER_TYPES: [Maneuver, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slightRight', [9, 18, 20, 23]],
  ['right', [10]],
  ['sharpRight', [11]],
  ['uTurn', [12, 13]],
  ['sharpLeft', [14]],
  ['left', [15]],
  ['slightLeft', [16, 19, 21, 24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26, 27]],
  ['ferry', [28]],
  ['elevator', [39]],
  ['steps', [40]],
  ['escalator', [41]],
];

/** Valhalla leaves these phrases in English, and its Spanish for a walkway means the roadway. */
const PHRASE_CORRECTIONS: Record<Language, Record<string, string>> = {
  en: {},
  fr: {},
  es: {
    'the crosswalk': 'el cruce peatonal',
    'Continue to': 'Continúe hasta',
    'la calzada': 'la vía peatonal',
  },
};

function correctInstruction(instruction: string, language: Language): string {
  return Object.entries(PHRASE_CORRECTIONS[language]).reduce(
    (text, [phrase, correction]) => text.replaceAll(phrase, correction),
    instruction,
  );
}

export function createRouteSteps(leg: Leg, language: Language): RouteStep[] {
  return leg.maneuvers.map(maneuver => ({
    maneuver:
      VALHALLA_MANEUVER_TYPES.find(([, types]) =>
        types.includes(maneuver.type),
      )?.[0] ?? 'straight',
    instruction: correctInstruction(maneuver.instruction, language),
    distanceMeters: convertToWholeMeters(maneuver.length),
    polylineIndex: maneuver.begin_shape_index,
  }));
}
