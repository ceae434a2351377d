import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {activeTileSetsAtom} from '@/atoms/offlineRegions';
import {needsAtom} from '@/atoms/profile';
import {RestroomMarker} from '@/components/maps/RestroomMarker';
import type {Restroom} from '@/models/apiTypes';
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
  const savedTileSets = useAtomValue(activeTileSetsAtom);
  // iOS cannot zoom past the deepest saved tiles.
  const maxZoom = savedTileSets
    ? Math.max(...savedTileSets.map(tileSet => tileSet.maxZoom))
    : MAX_CLUSTER_ZOOM;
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
