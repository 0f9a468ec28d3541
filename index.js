import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name } from './app.json';
import { nativePlatform } from './src/platform/native';

const App = createApp(nativePlatform);

AppRegistry.registerComponent(name, () => App);
