declare module 'magvar' {
  /** Today's declination in degrees by the World Magnetic Model 2025-2030. East is positive. */
  export function magvar(latitude: number, longitude: number): number;
}
