import { useEffect, useRef, type ReactNode } from 'react';
import type { MapViewProps } from '../../src/platform/map';
import { createLeafletMap, type LeafletMap } from './leafletMap';

export default function BrowserMapView(props: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createLeafletMap(containerRef.current, {
      loadTile: (layerId, tile) => propsRef.current.loadTile(layerId, tile),
      onCameraChange: camera => propsRef.current.onCameraChange(camera),
      onMarkerPress: markerId => propsRef.current.onMarkerPress(markerId),
    });
    mapRef.current = map;
    return map.remove;
  }, []);

  useEffect(() => mapRef.current?.showScene(props.scene), [props.scene]);

  // The z-index keeps Leaflet's panes under the controls that the app draws over the map.
  return <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />;
}
