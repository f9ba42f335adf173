.map,
.map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  outline: none;
  background-image: radial-gradient(rgb(135 135 135 / 28%) 1px, transparent 1.4px);
  background-size: 20px 20px;
}

/* At a fractional zoom, tiles that do not overlap leave hairline gaps. */
.map.leaflet-container img.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
  mix-blend-mode: normal;
}

.map-marker {
  display: block;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}
