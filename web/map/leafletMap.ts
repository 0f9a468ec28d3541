import { DivIcon, Map as Leaflet, Marker, type Layer } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { MAP_COLORS, MAP_ZOOM } from '../../src/constants/map';
import type { MapHandlers, MapMarker, MapScene } from '../../src/platform/map';
import { FallbackTileLayer } from './tileLayer';

/** Inverts lightness and keeps hues, so one set of downloaded tiles serves both themes. */
const DARK_FILTER = 'invert(1) hue-rotate(180deg) saturate(0.35) brightness(2.4)';

export interface LeafletMap {
  showScene(scene: MapScene): void;
  remove(): void;
}

function createMarker(
  { id, lat, lng, label, svg, size }: MapMarker,
  onPress: MapHandlers['onMarkerPress'],
): Marker {
  const icon = new DivIcon({ html: svg, iconSize: [size, size], className: '' });
  const marker = new Marker([lat, lng], { icon, title: label, autoPanOnFocus: false });
  marker.on('add', () => marker.getElement()?.setAttribute('aria-label', label));
  marker.on('click', () => onPress(id));
  marker.on('keypress', ({ originalEvent }) => {
    if (originalEvent.key === 'Enter') onPress(id);
  });
  return marker;
}

function createBackground(container: HTMLElement): HTMLElement {
  const background = container.appendChild(document.createElement('div'));
  background.style.cssText = `position: absolute; inset: 0; background: ${MAP_COLORS.land}`;
  return background;
}

/** The one Leaflet implementation, for the browser app and for Android's WebView. */
export function createLeafletMap(container: HTMLElement, handlers: MapHandlers): LeafletMap {
  const background = createBackground(container);
  const map = new Leaflet(container, {
    minZoom: MAP_ZOOM.min,
    maxZoom: MAP_ZOOM.max,
    maxBounds: [
      [-85, -180],
      [85, 180],
    ],
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
  });
  const layersById = new Map<string, Layer>();
  let appliedCameraRequest = '';

  map.on('moveend', () => {
    const { lat, lng } = map.getCenter();
    handlers.onCameraChange({ lat, lng, zoom: map.getZoom() });
  });
  const resizeObserver = new ResizeObserver(() => {
    // A screen that another one covers has no size.
    if (container.clientWidth > 0) map.invalidateSize();
  });
  resizeObserver.observe(container);

  function moveCamera({ cameraRequest }: MapScene): void {
    const request = JSON.stringify(cameraRequest);
    if (request === appliedCameraRequest) return;
    appliedCameraRequest = request;
    // During a zoom animation, Leaflet ignores another zoom and throws if the map is removed.
    map.setView(cameraRequest, cameraRequest.zoom, { animate: false });
  }

  function addLayerOnce(id: string, createLayer: () => Layer): void {
    if (!layersById.has(id)) layersById.set(id, createLayer().addTo(map));
  }

  function updateLayers({ layers, markers }: MapScene): void {
    const sceneIds = new Set([...layers, ...markers].map(({ id }) => id));
    for (const [id, layer] of layersById) {
      if (sceneIds.has(id)) continue;
      layer.remove();
      layersById.delete(id);
    }
    for (const [index, layer] of layers.entries()) {
      addLayerOnce(layer.id, () => new FallbackTileLayer(layer, index, handlers.loadTile));
    }
    for (const marker of markers) {
      addLayerOnce(marker.id, () => createMarker(marker, handlers.onMarkerPress));
    }
  }

  return {
    showScene: scene => {
      moveCamera(scene);
      updateLayers(scene);
      for (const element of [background, map.getPanes().tilePane]) {
        element.style.filter = scene.isDark ? DARK_FILTER : '';
      }
    },
    remove: () => {
      resizeObserver.disconnect();
      map.remove();
      background.remove();
    },
  };
}
