import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { createTestDevice } from '../../../dev/testing/renderApp';

async function openInvitationForm() {
  const device = createTestDevice({ role: 'admin' });
  await device.renderApp('/members');
  await device.user.press(await screen.findByRole('button', { name: 'Inviter un membre' }));
  await device.user.paste(await screen.findByLabelText('Nom complet'), 'Noah Bouchard');
  await device.user.paste(screen.getByLabelText('Courriel'), 'noah@tocsin.test');
  return {
    ...device,
    submitForm: () =>
      device.user.press(screen.getByRole('button', { name: 'Envoyer l’invitation' })),
  };
}

test('an invited member appears in the list', async () => {
  const { submitForm } = await openInvitationForm();
  await submitForm();
  expect(await screen.findByText('Noah Bouchard')).toBeOnTheScreen();
});

test('an invalid email is marked beside its field', async () => {
  const { user, submitForm } = await openInvitationForm();
  await user.paste(screen.getByLabelText('Courriel'), 'noah');
  await submitForm();
  expect(await screen.findByText('Entrez une adresse courriel valide.')).toBeOnTheScreen();
});

test('a refused invitation shows the reason and keeps the input', async () => {
  const { api, submitForm } = await openInvitationForm();
  api.handle('post', '/members', () => Promise.reject(createRefusal(409, 'member_email_taken')));
  await submitForm();
  expect(await screen.findByText('Un membre a déjà ce courriel')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nom complet')).toHaveDisplayValue('Noah Bouchard');
});

test('leaving a changed form asks first', async () => {
  const { user } = await openInvitationForm();
  await user.press(screen.getByRole('button', { name: 'Retour' }));
  expect(await screen.findByText('Abandonner votre saisie?')).toBeOnTheScreen();
});

test('a firefighter cannot open the invitation form', async () => {
  await createTestDevice().renderApp('/members/new');
  expect(await screen.findByText('Accès non autorisé')).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const { api, user, renderApp } = createTestDevice();
  api.isReachable = false;
  await renderApp('/members');
  const retryButton = await screen.findByRole('button', { name: 'Réessayer' });
  api.isReachable = true;
  await user.press(retryButton);
  expect(await screen.findByText('Léa Tremblay')).toBeOnTheScreen();
});
