import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {MapMarkerProps} from '@/services/nativeViews';
import {useServices} from '@/services/ServicesContext';

/** The position is lowest, so that its halo never takes a tap from a pin beside the user. */
export const MARKER_Z_INDEXES = {
  position: 1,
  blue: 2,
  purpleOutlined: 3,
  purple: 4,
  cluster: 5,
  green: 6,
  slate: 7,
  selected: 8,
};

interface CenteredMarkerProps extends Omit<MapMarkerProps, 'children'> {
  children: ReactNode;
}

export function CenteredMarker({
  children,
  ...markerProps
}: CenteredMarkerProps) {
  const {map} = useServices();
  const {size} = markerProps;
  return (
    <map.Marker {...markerProps}>
      {/* Android sizes the marker's bitmap from this view, so it must not be flattened away. */}
      <View
        className="items-center justify-center"
        collapsable={false}
        style={{width: size, height: size}}>
        {children}
      </View>
    </map.Marker>
  );
}
