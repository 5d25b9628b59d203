@font-face {
  font-family: Poppins;
  src: url('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body:not(.themed) {
  opacity: 0;
}

#map {
  background: var(--water);
  font:
    12px/1 Poppins,
    sans-serif;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

/* The browser's own highlight and focus colors are not in the theme. */
#map,
#map * {
  outline: none;
  -webkit-tap-highlight-color: transparent;
}

#map .marker:focus-visible {
  border-radius: 50%;
  outline: 2px solid var(--text);
}

/* The overlap closes the gaps that a fractional pixel ratio leaves between tiles. */
.leaflet-tile {
  width: 256.5px !important;
  height: 256.5px !important;
}

.border {
  stroke: var(--label);
  stroke-opacity: 0.3;
}

.leaflet-pane .marker,
.selection,
.cluster {
  display: flex;
  align-items: center;
  justify-content: center;
}

.marker * {
  flex: none;
  box-sizing: border-box;
}

.marker.leaflet-interactive:active > * {
  scale: 1.2;
}

.station {
  border: 2px solid var(--surface);
}

.station.tide {
  width: 17px;
  height: 17px;
  border-radius: 50%;
  background: var(--tide);
}

.station.current {
  width: 16px;
  height: 16px;
  border-radius: 4px;
  background: var(--current);
  transform: rotate(45deg);
}

.cluster {
  width: 31px;
  height: 31px;
  border: 3px solid transparent;
  border-radius: 50%;
  background:
    linear-gradient(var(--surface), var(--surface)) padding-box,
    conic-gradient(var(--tide) var(--tide-share), var(--current) 0) border-box;
  color: var(--text);
  font-size: 13px;
}

.cluster.large {
  width: 37px;
  height: 37px;
  font-size: 12px;
}

.selection {
  width: 42px;
  height: 42px;
  border: 2px solid var(--text);
  border-radius: 50%;
  background: var(--surface);
}

.selection .station {
  scale: 1.35;
}

.label {
  color: var(--label);
  white-space: nowrap;
  -webkit-text-stroke: 2.5px var(--surface);
  paint-order: stroke;
}

.search-result {
  position: relative;
  top: -26px;
  padding: 7px 11px;
  border-radius: 13px;
  background: var(--text);
  color: var(--surface);
  white-space: nowrap;
}

.search-result::after {
  content: '';
  position: absolute;
  top: calc(100% - 1px);
  left: calc(50% - 6px);
  border: 6px solid transparent;
  border-top: 9px solid var(--text);
}

.user {
  position: relative;
  width: 16px;
  height: 16px;
  border: 2px solid var(--surface);
  border-radius: 50%;
  background: var(--text);
}

.user::before {
  content: '';
  position: absolute;
  inset: -14px;
  z-index: -1;
  border-radius: 50%;
  background: var(--text);
  opacity: 0.25;
}
