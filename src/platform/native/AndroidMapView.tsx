import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import webViewPage from '../../assets/map/webViewPage.generated.json';
import type { MapViewProps, MessageFromMapPage, MessageToMapPage } from '../map';

function sendMessage(webView: WebView | null, message: MessageToMapPage): void {
  webView?.postMessage(JSON.stringify(message));
}

/** Shows the browser app's Leaflet map, built by `npm run generate:map-page`. */
export default function AndroidMapView({
  scene,
  loadTile,
  onCameraChange,
  onMarkerPress,
}: MapViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);
  useEffect(() => sendMessage(webViewRef.current, { type: 'scene', scene }), [scene]);

  async function handleMessage({ nativeEvent }: WebViewMessageEvent): Promise<void> {
    const message: MessageFromMapPage = JSON.parse(nativeEvent.data);
    switch (message.type) {
      case 'ready':
        return sendMessage(webViewRef.current, { type: 'scene', scene });
      case 'cameraChange':
        return onCameraChange(message.camera);
      case 'markerPress':
        return onMarkerPress(message.markerId);
      case 'tileRequest': {
        const { requestId, layerId, tile } = message;
        const image = await loadTile(layerId, tile);
        return sendMessage(webViewRef.current, { type: 'tile', requestId, image });
      }
    }
  }

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={webViewPage}
      originWhitelist={['*']}
      setBuiltInZoomControls={false}
      nestedScrollEnabled
      overScrollMode="never"
      textZoom={100}
      style={styles.webView}
      onMessage={event => void handleMessage(event)}
      // Android ends the renderer under memory pressure, which leaves the WebView unusable.
      onRenderProcessGone={() => setRestartCount(count => count + 1)}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
