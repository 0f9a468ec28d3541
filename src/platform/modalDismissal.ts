import { Platform } from 'react-native';

/** Upper bounds. Neither an unmounted Modal nor the photo picker reports the end of its dismissal. */
const DISMISSAL_DURATIONS_MS = { sheet: 100, photoPicker: 700 };

/**
 * Await this between closing `modal` and opening or closing another modal. Until then, iOS refuses
 * a presentation, and applies a dismissal to `modal`, which leaves the other blocking every touch.
 */
export async function waitForModalDismissal(
  modal: keyof typeof DISMISSAL_DURATIONS_MS,
): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_DURATIONS_MS[modal]));
}

/** Closes a sheet, then runs an action that may open another modal. */
export async function closeThenRun(closeSheet: () => void, runAction: () => void): Promise<void> {
  closeSheet();
  await waitForModalDismissal('sheet');
  runAction();
}
