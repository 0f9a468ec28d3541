import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission } from '../../notifications';

const REQUESTED_KEY = 'notificationPermissionRequested';
const FIRST_ANDROID_API_WITH_PROMPT = 33;

/** Android reports DENIED before the first prompt too. */
async function isAndroidPromptPending(): Promise<boolean> {
  const hasPrompt = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_WITH_PROMPT;
  return hasPrompt && (await AsyncStorage.getItem(REQUESTED_KEY)) === null;
}

export async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(REQUESTED_KEY, 'true');
  return getPermission();
}

/** Notifee's own method does nothing on iOS. */
export function openSettings(): Promise<void> {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}
