import { Platform } from 'react-native';

/** Upper bounds. Neither an unmounted Modal nor the photo picker reports the end of its dismissal. */
const DISMISSAL_DURATIONS_MS = { sheet: 100, photoPicker: 700 };

/**
 * Await this between closing `modal` and closing the sheet that presented it. Until then, iOS applies
 * the sheet's dismissal to `modal`, which leaves the sheet invisible and blocking every touch.
 */
export async function waitForModalDismissal(
  modal: keyof typeof DISMISSAL_DURATIONS_MS,
): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_DURATIONS_MS[modal]));
}
