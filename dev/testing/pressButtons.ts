import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses each button in turn, once it is on screen. */
export async function pressButtons(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}
