/* main.js sets a custom property for each colour of the host's theme. */
html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--land, transparent);
  font-family: system-ui, sans-serif;
  -webkit-user-select: none;
  user-select: none;
}

/* A fixed map lets the screen around it scroll, but must not zoom as a web page. */
html {
  touch-action: pan-x pan-y;
}

.grid-lines .leaflet-tile {
  opacity: 0.07;
  background-image:
    linear-gradient(var(--label) 1px, transparent 1px),
    linear-gradient(90deg, var(--label) 1px, transparent 1px);
  background-size: 25% 25%;
}

/* The route takes the colour, and the athlete's own track is what is done. */
.has-route .live-track {
  filter: contrast(0);
}

.marker {
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-width: var(--size);
  height: var(--size);
  margin: calc(var(--size) / -2);
  border: 2px solid var(--markerLight);
  border-radius: var(--size);
  box-shadow: 0 1px 3px rgb(0 0 0 / 30%);
}

.distance-marker {
  --size: 18px;
  padding: 0 1px;
  background: var(--markerLight);
  color: var(--markerDark);
  font-size: 10px;
  font-weight: 800;
}

.start-marker {
  --size: 16px;
  background: var(--start);
}

.finish-marker {
  --size: 22px;
  background: var(--markerDark);
  color: var(--markerLight);
}

.finish-marker svg {
  width: 13px;
}

.handle-marker {
  --size: 18px;
  border: 4px solid var(--accent);
  background: var(--markerLight);
}

.position-marker {
  --size: 20px;
  border-width: 3px;
  background: var(--accent);
  box-shadow: 0 0 0 8px var(--halo);
}

.position-marker svg {
  display: none;
  width: 15px;
  color: var(--markerLight);
}

.position-marker.has-heading {
  --size: 28px;
}

.position-marker.has-heading svg {
  display: block;
}

.rival-marker {
  --size: 14px;
  border-color: var(--casing);
  background: var(--rival);
}

.rival-marker div {
  position: absolute;
  right: 24px;
  display: flex;
  align-items: center;
  gap: 3px;
  padding: 3px 8px;
  border-radius: 12px;
  background: var(--rival);
  color: var(--markerDark);
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
  white-space: nowrap;
}

.rival-marker svg {
  display: none;
  width: 13px;
}

.rival-marker.is-best svg {
  display: block;
}

/* The outline keeps a label legible over routes. */
#map .leaflet-control-scale-line,
#map .attribution {
  text-shadow:
    0 0 2px var(--land),
    0 0 2px var(--land),
    0 0 2px var(--land),
    0 0 4px var(--land);
}

#map .leaflet-control-scale {
  margin: 0 0 16px 16px;
}

#map .leaflet-control-scale-line {
  position: relative;
  padding: 0 0 8px;
  border: 0;
  background: none;
  color: var(--text);
  font-size: 11px;
  font-weight: 700;
}

.leaflet-control-scale-line::after {
  content: '';
  position: absolute;
  inset: auto 0 0;
  height: 4px;
  border: solid;
  border-width: 0 1.5px 1.5px;
}

#map .attribution {
  margin: 0 14px 2px 0;
  color: var(--label);
  font-size: 8px;
}
