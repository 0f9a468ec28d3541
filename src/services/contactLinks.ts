import { Linking } from 'react-native';
import { i18n } from '../i18n';
import { showToast } from './toast';

/** A tablet may have no app for calls, texts, email or calendars. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', message: i18n.t('common.noAppForLink') }),
  );
}

/** Drops separators, and an extension such as "poste 12". */
function toDialableNumber(phone: string): string {
  return (/\+?\(?\d[\d\s().-]*/.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '');
}

export function callPhoneNumber(phone: string): void {
  openLink(`tel:${toDialableNumber(phone)}`);
}

export function textPhoneNumber(phone: string): void {
  openLink(`sms:${toDialableNumber(phone)}`);
}

export function composeEmail(address: string): void {
  openLink(`mailto:${address}`);
}
