@import 'leaflet/dist/leaflet.css';
@font-face {
  font-family: Montserrat-Regular;
  src: url('../../src/assets/fonts/Montserrat-Regular.ttf');
}
@font-face {
  font-family: Montserrat-Medium;
  src: url('../../src/assets/fonts/Montserrat-Medium.ttf');
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url('../../src/assets/fonts/Montserrat-SemiBold.ttf');
}
@font-face {
  font-family: Montserrat-Bold;
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}
html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}
* {
  scrollbar-width: none;
}
.map-marker > * {
  position: absolute;
  transform: translate(-50%, -50%);
  width: max-content;
}
.leaflet-touch .leaflet-bar a {
  height: 44px;
  line-height: 44px;
  width: 44px;
}
.leaflet-container .leaflet-bar a,
.leaflet-container .leaflet-control-scale-line {
  background: var(--card);
  border-color: var(--line);
  color: var(--text);
  text-shadow: none;
}
