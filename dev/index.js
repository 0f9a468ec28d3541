import '../src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { createApp } from '../App';
import { name } from '../app.json';
import { nativePlatform } from '../src/platform/native';
import { TestLoginPicker } from './TestLoginPicker';

const App = createApp({
  ...nativePlatform,
  defaultServerUrl: 'http://localhost:3000',
  SignInFooter: TestLoginPicker,
});

AppRegistry.registerComponent(name, () => App);
