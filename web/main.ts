import './iconFont.css';
import { mountApp } from './mountApp';
import { browserPlatform } from './platform';
import { scheduleServiceWorkerRegistration } from './serviceWorker';

void mountApp(browserPlatform);
scheduleServiceWorkerRegistration();
