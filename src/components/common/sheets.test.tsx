import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { z } from 'zod';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';
import { useForm } from '../../hooks/useForm';
import { nameField } from '../../utils/validation';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { ThemeProvider } from '../ThemeProvider';
import { ActionMenu } from './ActionMenu';

jest.unmock('../../platform/modalDismissal');

const IS_IOS = Platform.OS === 'ios';
const DISMISSAL_DURATION_MS = 100;

function NameSheet({ onClose }) {
  const schema = z.object({ name: nameField });
  const form = useForm({ schema, initialValues: { name: '' }, onSubmit: async () => {} });
  return (
    <FormSheet title="Caserne" form={form} onClose={onClose}>
      <TextField name="name" label="Nom" />
    </FormSheet>
  );
}

async function renderNameSheet(typedName = '') {
  const onClose = jest.fn();
  render(<NameSheet onClose={onClose} />, { wrapper: ThemeProvider });
  await userEvent.paste(screen.getByLabelText('Nom'), typedName);
  return onClose;
}

function pressSystemBack() {
  return act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

async function expectCallAfterDismissalOnIos(callback) {
  expect(callback).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
  await advanceTime(DISMISSAL_DURATION_MS);
  expect(callback).toHaveBeenCalledTimes(1);
}

beforeEach(() => void createTestDevice());

test('the system’s back button closes an unchanged sheet', async () => {
  const onClose = await renderNameSheet();
  await pressSystemBack();
  expect(onClose).toHaveBeenCalled();
});

test('the system’s back button asks before it discards typed text', async () => {
  const onClose = await renderNameSheet('Caserne 4');
  await pressSystemBack();
  expect(screen.getByText('Abandonner votre saisie?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a discarded sheet waits for the dismissal of its confirmation on iOS only', async () => {
  const onClose = await renderNameSheet('Caserne 4');
  await pressButtons('Fermer', 'Abandonner');
  await expectCallAfterDismissalOnIos(onClose);
});

test('an action waits for the dismissal of its menu on iOS only', async () => {
  const action = { icon: 'close', label: 'Archiver', onPress: jest.fn() };
  render(<ActionMenu title="Caserne" actions={[action]} />, { wrapper: ThemeProvider });
  await pressButtons('Autres actions', 'Archiver');
  await expectCallAfterDismissalOnIos(action.onPress);
});

test('a refused form is announced on iOS only, which has no live region', async () => {
  await renderNameSheet();
  await pressButtons('Enregistrer');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    IS_IOS ? [['Corrigez les champs signalés.']] : [],
  );
});
