/** The values of `basemap_features.layer`, with the lowest zoom that shows each. */
export const LAYER_MIN_ZOOMS = {
  sea: 0,
  water: 0,
  park: 7,
  pierArea: 12,
  plaza: 14,
  building: 15,

  river: 10,
  stream: 14,
  pier: 14,
  runway: 11,
  rail: 12,
  railSiding: 15,
  sidewalk: 18,
  path: 15,
  service: 15,
  pedestrian: 14,
  street: 13,
  link: 13,
  tertiary: 12,
  secondary: 11,
  primary: 9,
  motorway: 7,
  // Input of the sea builder; above the maximum zoom, so it is never drawn.
  coastline: 99,

  cityName: 5,
  townName: 10,
  suburbName: 11,
  neighbourhoodName: 14,
  stationName: 15,
  waterName: 10,
  parkName: 13,
  buildingName: 17,
};

export type Layer = keyof typeof LAYER_MIN_ZOOMS;
