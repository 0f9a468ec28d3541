// The entry point of the page that Android's WebView shows. The app supplies every tile.
import type { MessageFromMapPage, MessageToMapPage } from '../../src/platform/map';
import { createLeafletMap } from './leafletMap';

declare const ReactNativeWebView: { postMessage(message: string): void };

const tileResolvers = new Map<number, (image: string | undefined) => void>();
let lastRequestId = 0;

function sendMessage(message: MessageFromMapPage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const container = document.body.appendChild(document.createElement('div'));
container.style.cssText = 'position: fixed; inset: 0';

const map = createLeafletMap(container, {
  loadTile: (layerId, tile) =>
    new Promise(resolve => {
      lastRequestId += 1;
      tileResolvers.set(lastRequestId, resolve);
      sendMessage({ type: 'tileRequest', requestId: lastRequestId, layerId, tile });
    }),
  onCameraChange: camera => sendMessage({ type: 'cameraChange', camera }),
  onMarkerPress: markerId => sendMessage({ type: 'markerPress', markerId }),
});

// On Android, react-native-webview dispatches messages on the document rather than the window.
document.addEventListener('message', event => {
  const message: MessageToMapPage = JSON.parse((event as MessageEvent<string>).data);
  if (message.type === 'scene') {
    map.showScene(message.scene);
  } else {
    tileResolvers.get(message.requestId)?.(message.image);
    tileResolvers.delete(message.requestId);
  }
});

sendMessage({ type: 'ready' });
