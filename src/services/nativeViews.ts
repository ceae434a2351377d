import type {ComponentType, ReactElement, ReactNode, Ref} from 'react';

import type {Coordinates, TileStyle} from '@/models/apiTypes';
import type {Bounds, Camera, Viewport} from '@/models/geometry';

export interface MapHandle {
  /** Keeps the current zoom when `camera.zoom` is omitted. */
  moveCamera(camera: {center: Coordinates; zoom?: number}): void;
  fitCoordinates(coordinates: Coordinates[]): void;
}

/** 512 px tiles, each drawn at 256 pt. */
export interface SavedTileSet {
  /** A FileSystemService path with `{z}`, `{x}` and `{y}` placeholders. */
  pathTemplate: string;
  bounds: Bounds;
  maxZoom: number;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialCamera: Camera;
  mapStyle: TileStyle;
  /** When set, these replace the online basemap, on a plain background. */
  savedTileSets?: SavedTileSet[];
  /** Points covered by other views. The camera centers in the rest, and the map's logo stays in it. */
  padding?: {top: number; bottom: number};
  isAnimationEnabled: boolean;
  /** Defaults to true. */
  isInteractive?: boolean;
  /** Called when the map is first laid out, and when each movement ends. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Called when the user, not `moveCamera`, starts to move the map. */
  onUserPan?: () => void;
  onPress?: () => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Called only by a map that hides its touches from enclosing gesture handlers, as Android's does. */
  onTwoFingerTap?: () => void;
  /** `Marker` and `Polyline` elements, or components that render only those. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Side of the square, in points, that is centered on `coordinates` and holds `children`. */
  size: number;
  zIndex: number;
  /** The phone draws `children` into a bitmap once, and again when this changes. */
  appearanceKey: string;
  onPress?: () => void;
  children: ReactElement;
}

export interface MapPolylineProps {
  coordinates: Coordinates[];
  color: string;
  width: number;
  zIndex: number;
  isDashed?: boolean;
}

export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
}

/** Shown modally while it is mounted. */
export interface TimePickerProps {
  title: string;
  /** `HH:MM`, 24-hour. */
  initialTime: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}
