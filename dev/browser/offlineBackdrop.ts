import type { Colors } from '@/assets/theme';

import L from 'leaflet';
import { feature } from 'topojson-client';
import countiesUrl from 'us-atlas/counties-10m.json?url';

const GRID_FROM_ZOOM = 10;

type Topology = Parameters<typeof feature>[0];

let counties: Promise<GeoJSON.GeoJsonObject> | undefined;

/** No tile server is used: US county outlines, and close in, a plain grid that shows movement. */
export function offlineBackdrop({ card, line }: Colors): L.Layer {
  const land = L.geoJSON(null, {
    interactive: false,
    style: {
      color: line,
      fillColor: card,
      fillOpacity: 1,
      renderer: L.canvas({ pane: 'tilePane' }),
      weight: 1,
    },
  });
  counties ??= loadCounties();
  void counties.then((outlines) => land.addData(outlines));

  const grid = Object.assign(L.gridLayer({ minZoom: GRID_FROM_ZOOM, tileSize: 64, zIndex: 300 }), {
    createTile(): HTMLElement {
      const tile = document.createElement('div');
      tile.style.boxShadow = `inset 2px 2px ${line}80`;
      return tile;
    },
  });
  return L.layerGroup([land, grid]);
}

async function loadCounties(): Promise<GeoJSON.GeoJsonObject> {
  const response = await fetch(countiesUrl);
  return feature((await response.json()) as Topology, 'counties');
}
