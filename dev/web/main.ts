import './iconFont.css';
import { mountApp } from '../../web/mountApp';
import { browserPlatform } from '../../web/platform';
import { TestLoginPicker } from '../TestLoginPicker';

void mountApp({ ...browserPlatform, SignInFooter: TestLoginPicker });
