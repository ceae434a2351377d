.map-view,
.map-view .leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-credit {
  position: absolute;
  left: 0;
  margin: 4px 12px;
  padding: 0 4px;
  border-radius: 4px;
  background: var(--page-surface);
  color: var(--page-muted);
  font-size: 9px;
  line-height: 14px;
  pointer-events: none;
}

.map-marker {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
}

/* Leaflet raises every SVG, which would put a pin's glyph over its badge. */
.leaflet-map-pane .map-marker svg {
  z-index: auto;
}

/* Leaflet's additive blending draws white seams between scaled tiles. Overlapping tiles have none. */
.map-view .leaflet-container img.leaflet-tile {
  min-width: 256.5px;
  min-height: 256.5px;
  mix-blend-mode: normal;
}
