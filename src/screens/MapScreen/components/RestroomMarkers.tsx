import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {isOnlineAtom} from '@/atoms/connectivity';
import {needsAtom} from '@/atoms/profile';
import {RestroomMarker} from '@/components/maps/RestroomMarker';
import type {Restroom} from '@/models/apiTypes';
import {STREET_ZOOM} from '@/models/camera';
import {
  type ClusterItem,
  getExpansionZoom,
  getMapItems,
  MAX_CLUSTER_ZOOM,
} from '@/models/clusters';
import {getConfidenceLevel} from '@/models/confidence';
import type {Camera, Viewport} from '@/models/geometry';

import {ClusterMarker} from './ClusterMarker';

interface RestroomMarkersProps {
  restrooms: Restroom[];
  selectedRestroom: Restroom | undefined;
  viewport: Viewport;
  onSelect: (restroom: Restroom) => void;
  /** Called for a cluster that no zoom level separates. */
  onSelectStack: (restrooms: Restroom[]) => void;
  onZoom: (camera: Camera) => void;
}

export function RestroomMarkers({
  restrooms,
  selectedRestroom,
  viewport,
  onSelect,
  onSelectStack,
  onZoom,
}: RestroomMarkersProps) {
  const needs = useAtomValue(needsAtom);
  // Saved tiles end at street level, and iOS cannot zoom past them.
  const maxZoom = useAtomValue(isOnlineAtom) ? MAX_CLUSTER_ZOOM : STREET_ZOOM;
  const items = useMemo(
    () => getMapItems(restrooms, needs, viewport),
    [needs, restrooms, viewport],
  );

  function expandCluster(cluster: ClusterItem) {
    const zoom = getExpansionZoom(cluster, viewport.zoom);
    if (zoom > maxZoom) {
      onSelectStack(cluster.restrooms);
    } else {
      onZoom({center: cluster.coordinates, zoom});
    }
  }

  return (
    <>
      {items.map(item =>
        item.kind === 'cluster' ? (
          <ClusterMarker
            key={item.id}
            cluster={item}
            onPress={() => expandCluster(item)}
          />
        ) : (
          item.restroom !== selectedRestroom && (
            <RestroomMarker
              key={item.restroom.id}
              level={item.level}
              restroom={item.restroom}
              onPress={onSelect}
            />
          )
        ),
      )}
      {selectedRestroom && (
        <RestroomMarker
          isSelected
          level={getConfidenceLevel(selectedRestroom, needs)}
          restroom={selectedRestroom}
          onPress={onSelect}
        />
      )}
    </>
  );
}
