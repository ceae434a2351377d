import {type Ref, useImperativeHandle} from 'react';
import {View, type ViewProps} from 'react-native';

/** Replaces react-native-maps, which publishes no mock. Each component is a view that keeps its props. */
export default function MapView({
  ref,
  ...props
}: ViewProps & {ref: Ref<object>}) {
  useImperativeHandle(ref, () => mapMethods);
  return <View testID="map" {...props} />;
}

export const mapMethods = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: async () => ({
    center: {latitude: -37.8, longitude: 145},
    zoom: 15,
  }),
};

export const PROVIDER_GOOGLE = 'google';
export const Marker = (props: ViewProps) => <View testID="marker" {...props} />;
export const Polyline = (props: ViewProps) => (
  <View testID="polyline" {...props} />
);
export const UrlTile = (props: ViewProps) => <View testID="tiles" {...props} />;
