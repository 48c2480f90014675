/* MapLibre's own credit is dark on half-clear white, whichever the theme. */
.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: light-dark(#fcfbffd9, #121418d9);
  border-top-left-radius: 6px;
  font-size: 10px;
  line-height: 16px;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  color: inherit;
}
