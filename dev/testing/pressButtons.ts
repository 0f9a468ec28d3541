import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses a control once it is on screen. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Presses each button in turn, then lets pending promises run. */
export async function pressButtons(...names) {
  for (const name of names) await pressControl(name);
  await advanceTime();
}
