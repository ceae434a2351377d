import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';

import type {Coordinates} from '@/models/apiTypes';
import type {Camera} from '@/models/geometry';
import type {
  MapComponents,
  MapMarkerProps,
  MapViewProps,
} from '@/services/nativeViews';

import {createViewport} from './createViewport';

interface MountedMap {
  props: MapViewProps;
  camera: Camera;
  setCamera: (camera: Camera) => void;
}

/** Renders markers as labeled elements, and lets a test act on the topmost map. */
export class FakeMap implements MapComponents {
  /** The accessibility label of a marker, once for each time it rendered. */
  readonly markerRenders: string[] = [];
  private readonly mountedMaps = new Set<() => MountedMap>();

  get topmost(): MountedMap {
    const getMap = [...this.mountedMaps].at(-1);
    if (!getMap) {
      throw new Error('no map is mounted');
    }
    return getMap();
  }

  panTo(center: Coordinates, zoom = this.topmost.camera.zoom): void {
    this.topmost.props.onUserPan?.();
    this.topmost.setCamera({center, zoom});
  }

  readonly View = (props: MapViewProps) => (
    <FakeMapView props={props} mountedMaps={this.mountedMaps} />
  );

  readonly Marker = ({
    accessibilityLabel,
    onPress,
    children,
  }: MapMarkerProps) => {
    this.markerRenders.push(accessibilityLabel);
    return (
      <Pressable
        accessibilityLabel={accessibilityLabel}
        accessibilityRole={onPress ? 'button' : 'image'}
        testID="map-marker"
        onPress={onPress}>
        {children}
      </Pressable>
    );
  };

  readonly Polyline = () => null;
}

function FakeMapView({
  props,
  mountedMaps,
}: {
  props: MapViewProps;
  mountedMaps: Set<() => MountedMap>;
}) {
  const {ref, accessibilityLabel, initialCamera, children} = props;
  const [camera, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({
    moveCamera: ({center, zoom}) =>
      setCamera(previous => ({center, zoom: zoom ?? previous.zoom})),
    fitCoordinates: ([center]) =>
      setCamera(previous => ({...previous, center: center ?? previous.center})),
  }));

  const getMap = useEffectEvent(() => ({props, camera, setCamera}));
  useEffect(
    () => getMap().props.onViewportChange?.(createViewport(camera)),
    [camera],
  );
  useEffect(() => {
    const getMountedMap = () => getMap();
    mountedMaps.add(getMountedMap);
    return () => void mountedMaps.delete(getMountedMap);
  }, [mountedMaps]);

  return <View accessibilityLabel={accessibilityLabel}>{children}</View>;
}
