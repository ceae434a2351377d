/** An edge that connects to fewer nodes is an island, such as the paths inside a station. */
const MIN_REACHABLE_NODE_COUNT = 100;

const MODE_LIMITS = {max_locations: 21, max_matrix_location_pairs: 20};

/** Valhalla requires these sections at start-up, although no request uses their services. */
const UNUSED_SERVICE_LIMITS = {
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance: 1,
    max_locations: 1,
    max_distance_contour: 1,
  },
  trace: {
    max_distance: 1,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  skadi: {max_shape: 1, min_resample: 10},
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_alternates: 0,
};

export function createValhallaConfig(graphPath: string) {
  return {
    // Valhalla's log would contain the coordinates of requests.
    logging: {type: ''},
    mjolnir: {tile_extract: graphPath},
    loki: {
      actions: ['locate', 'route', 'sources_to_targets'],
      // With this check, one target in an unconnected region fails a whole matrix.
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: MIN_REACHABLE_NODE_COUNT,
        search_cutoff: 0,
        // A point snapped onto a barrier node could leave it on the far side.
        node_snap_tolerance: 0,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {
      source_to_target_algorithm: 'select_optimal',
      costmatrix: {allow_second_pass: true},
    },
    meili: {
      customizable: [],
      default: {breakage_distance: 2000},
      grid: {size: 500, cache_size: 1},
    },
    service_limits: {
      ...UNUSED_SERVICE_LIMITS,
      auto: {
        ...MODE_LIMITS,
        max_distance: 1_000_000,
        max_matrix_distance: 1_000_000,
      },
      pedestrian: {
        ...MODE_LIMITS,
        max_distance: 100_000,
        max_matrix_distance: 100_000,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      max_reachability: MIN_REACHABLE_NODE_COUNT,
      max_radius: 0,
    },
  };
}
