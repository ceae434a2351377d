/** These limits tell a two-finger tap from a pinch or a two-finger pan of the map. */
export const MAX_TAP_MOVEMENT_PT = 12;
export const MAX_TAP_DURATION_MS = 250;
