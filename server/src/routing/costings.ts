export const WALKING_SPEED_KMH = 5.1;
const FERRY_WAIT_SECONDS = 1200;

// Valhalla minimizes a cost that includes preferences. Without them the cost is the travel time,
// so the cheapest path is the fastest. The penalties for private ways and gates remain.
const PEDESTRIAN_OPTIONS = {
  alley_factor: 1,
  alley_penalty: 0,
  driveway_factor: 1,
  maneuver_penalty: 0,
  use_living_streets: 0.5,
  use_ferry: 0.5,
  ferry_cost: FERRY_WAIT_SECONDS,
};

export const WALKING_COSTING = {
  costing: 'pedestrian',
  costing_options: {
    pedestrian: {
      ...PEDESTRIAN_OPTIONS,
      walking_speed: WALKING_SPEED_KMH,
      step_penalty: 0,
    },
  },
};

export const STEP_FREE_COSTING = {
  costing: 'pedestrian',
  costing_options: {pedestrian: {...PEDESTRIAN_OPTIONS, type: 'wheelchair'}},
};

export const DRIVING_COSTING = {costing: 'auto'};

export type Costing =
  typeof WALKING_COSTING | typeof STEP_FREE_COSTING | typeof DRIVING_COSTING;
