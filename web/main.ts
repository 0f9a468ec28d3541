import './iconFont.css';
import { mountApp } from './mountApp';
import { browserPlatform } from './platform';
import { scheduleServiceWorkerRegistration } from './serviceWorker';

mountApp(browserPlatform);
scheduleServiceWorkerRegistration();
