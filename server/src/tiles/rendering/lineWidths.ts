const ZOOM_STOPS = [7, 11, 13, 14, 15, 16, 17, 19];

/** The width of each line layer in points, at each of ZOOM_STOPS. */
const LINE_WIDTHS = {
  river: [0.5, 1, 1.8, 2.5, 3.5, 5, 7, 14],
  stream: [0, 0, 0.5, 0.8, 1.2, 1.8, 2.5, 5],
  pier: [0, 0, 0.5, 0.8, 1.4, 2.5, 4, 12],
  runway: [0, 1.5, 4, 7, 13, 24, 40, 56],
  rail: [0, 0.5, 0.6, 0.7, 0.7, 0.8, 1, 1.8],
  railSiding: [0, 0, 0, 0.3, 0.4, 0.6, 0.8, 1.4],
  sidewalk: [0, 0, 0, 0, 0, 0, 0.6, 2.4],
  path: [0, 0, 0, 0.4, 0.7, 1.2, 1.8, 4.5],
  service: [0, 0, 0, 0.5, 1, 2, 3.6, 12],
  pedestrian: [0, 0, 0.6, 1.2, 2.2, 4.5, 8, 22],
  street: [0, 0, 0.35, 1.6, 3, 5.5, 10, 28],
  link: [0, 0, 1.2, 1.7, 3, 5, 8, 22],
  tertiary: [0, 0.2, 1.8, 3.2, 5.5, 10, 14, 38],
  secondary: [0, 0.5, 2.4, 3.8, 6.5, 11, 15, 42],
  primary: [0.4, 1.4, 3, 4.5, 7.5, 12, 17, 46],
  motorway: [1.2, 2.6, 3.6, 5, 8, 12.5, 18, 48],
};

export type LineLayer = keyof typeof LINE_WIDTHS;

/** A zoom between two stops gets the mean of their widths. */
function interpolateWidth(widths: number[], zoom: number): number {
  const upperIndex = ZOOM_STOPS.findIndex(stop => stop >= zoom);
  const upperWidth = widths.at(upperIndex) ?? 0;
  const lowerWidth = widths[upperIndex - 1] ?? upperWidth;
  return ZOOM_STOPS.includes(zoom) ? upperWidth : (lowerWidth + upperWidth) / 2;
}

export function getLineWidth(layer: LineLayer, zoom: number): number {
  return interpolateWidth(LINE_WIDTHS[layer], zoom);
}

export function getMaxLineWidth(zoom: number): number {
  return Math.max(
    ...Object.values(LINE_WIDTHS).map(widths => interpolateWidth(widths, zoom)),
  );
}
