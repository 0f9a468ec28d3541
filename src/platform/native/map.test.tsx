import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Suspense } from 'react';
import { Platform } from 'react-native';
import { setPlatform } from '..';
import { createFakePlatform } from '../../../dev/fakes';
import AndroidMapView from './AndroidMapView';
import IosMapView from './IosMapView';
import { mapServices } from './map';

const mockFiles = new Map();
const mockCommands = [];

function mockCreateNativeView(testID) {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: message => mockCommands.push(JSON.parse(message)),
      animateToRegion: region => mockCommands.push(region),
    }));
    return <View testID={testID} {...props} />;
  };
}

jest.mock('react-native-webview', () => ({ WebView: mockCreateNativeView('web-view') }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockCreateNativeView('map-kit'),
  UrlTile: mockCreateNativeView('tile-overlay'),
  Marker: mockCreateNativeView('marker'),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('./media/filePicker', () => ({}));
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: async () => {} },
  fs: {
    dirs: { DocumentDir: '/documents' },
    exists: async path => mockFiles.has(path),
    writeFile: async (path, content) => mockFiles.set(path, content),
  },
}));

const SCENE = {
  cameraRequest: { lat: 46.332, lng: -74.93, zoom: 16, sequenceNumber: 0 },
  layers: [{ id: 'streets', minZoom: 9, maxNativeZoom: 17, maxZoom: 22 }],
  markers: [
    { id: 'marker-1', lat: 46.332, lng: -74.93, label: 'Borne', svg: '<svg></svg>', size: 44 },
  ],
  isDark: false,
};

async function renderMap(MapView) {
  setPlatform(createFakePlatform());
  mockFiles.clear();
  mockCommands.length = 0;
  const props = {
    size: { width: 360, height: 500 },
    loadTile: async (layerId, { z }) => `${layerId} at ${z}`,
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
  };
  const buildElement = scene => (
    <Suspense>
      <MapView {...props} scene={scene} />
    </Suspense>
  );
  await renderAsync(buildElement(SCENE));
  await act(() => jest.advanceTimersByTimeAsync(500));
  return { ...props, showScene: scene => screen.rerenderAsync(buildElement(scene)) };
}

test('each system gets its own map', async () => {
  await renderMap(mapServices.MapView);
  expect(screen.getByTestId(Platform.OS === 'ios' ? 'map-kit' : 'web-view')).toBeOnTheScreen();
});

describe('the iOS map', () => {
  test("replaces Apple's base map", async () => {
    await renderMap(IosMapView);
    expect(screen.getAllByTestId('tile-overlay')[0]).toHaveProp('shouldReplaceMapContent', true);
  });

  test('stores the visible tiles where its overlay reads them', async () => {
    await renderMap(IosMapView);
    const { tileCachePath } = screen.getAllByTestId('tile-overlay')[1].props;
    expect(mockFiles.get(`${tileCachePath}/16/19127/23227`)).toBe('streets at 16');
  });

  test('reports the zoom of the region that it shows', async () => {
    const { onCameraChange } = await renderMap(IosMapView);
    const { initialRegion, onRegionChangeComplete } = screen.getByTestId('map-kit').props;
    await act(async () => onRegionChangeComplete(initialRegion));
    expect(onCameraChange).toHaveBeenCalledWith({
      lat: 46.332,
      lng: -74.93,
      zoom: expect.closeTo(16),
    });
  });

  test('moves only when the camera request changes', async () => {
    const { showScene } = await renderMap(IosMapView);
    await showScene({ ...SCENE, cameraRequest: { ...SCENE.cameraRequest } });
    await showScene({ ...SCENE, cameraRequest: { ...SCENE.cameraRequest, lat: 47 } });
    expect(mockCommands).toMatchObject([{ latitude: 47 }]);
  });

  test('reports a pressed marker', async () => {
    const { onMarkerPress } = await renderMap(IosMapView);
    fireEvent.press(screen.getByTestId('marker'));
    expect(onMarkerPress).toHaveBeenCalledWith('marker-1');
  });
});

describe('the Android map', () => {
  function receiveMessage(message) {
    const { onMessage } = screen.getByTestId('web-view').props;
    return act(async () => onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  }

  test('sends the scene once its page is ready', async () => {
    await renderMap(AndroidMapView);
    mockCommands.length = 0;
    await receiveMessage({ type: 'ready' });
    expect(mockCommands).toEqual([{ type: 'scene', scene: SCENE }]);
  });

  test("answers its page's tile request", async () => {
    await renderMap(AndroidMapView);
    await receiveMessage({
      type: 'tileRequest',
      requestId: 7,
      layerId: 'streets',
      tile: { z: 12 },
    });
    expect(mockCommands.at(-1)).toEqual({ type: 'tile', requestId: 7, image: 'streets at 12' });
  });

  test('reports a pressed marker', async () => {
    const { onMarkerPress } = await renderMap(AndroidMapView);
    await receiveMessage({ type: 'markerPress', markerId: 'marker-1' });
    expect(onMarkerPress).toHaveBeenCalledWith('marker-1');
  });
});
