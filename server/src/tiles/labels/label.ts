import type {LabelStyle} from './labelStyles.js';

/** A rectangle of text centred on x, y and rotated by `angle` radians. Lengths are in points. */
export type Label = {
  textLines: string[];
  style: LabelStyle;
  x: number;
  y: number;
  angle: number;
  width: number;
  height: number;
};

/** Half the length of the label's projection on the axis at `axisAngle`. */
export function getHalfExtent(label: Label, axisAngle: number): number {
  const angle = label.angle - axisAngle;
  return (
    (label.width * Math.abs(Math.cos(angle)) +
      label.height * Math.abs(Math.sin(angle))) /
    2
  );
}

/** The separating axis test, with `gapPoints` of required clearance. */
export function areColliding(
  first: Label,
  second: Label,
  gapPoints: number,
): boolean {
  const overlapsOnAxis = (axisAngle: number) =>
    Math.abs(
      (second.x - first.x) * Math.cos(axisAngle) +
        (second.y - first.y) * Math.sin(axisAngle),
    ) <
    getHalfExtent(first, axisAngle) +
      getHalfExtent(second, axisAngle) +
      gapPoints;
  return (
    overlapsOnAxis(first.angle + Math.PI / 2) &&
    overlapsOnAxis(first.angle) &&
    overlapsOnAxis(second.angle + Math.PI / 2) &&
    overlapsOnAxis(second.angle)
  );
}

export function isRepeatedWithin(
  first: Label,
  second: Label,
  distancePoints: number,
): boolean {
  return (
    first.textLines[0] === second.textLines[0] &&
    first.textLines.join() === second.textLines.join() &&
    Math.hypot(second.x - first.x, second.y - first.y) < distancePoints
  );
}
