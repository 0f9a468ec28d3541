import './iconFont.css';
import { mountApp } from './mountApp';
import { browserPlatform } from './platform';

mountApp(browserPlatform);
