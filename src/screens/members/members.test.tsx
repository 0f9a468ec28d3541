import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildMember } from '../../../dev/fixtures/personnel';
import { EXPIRING_CERTIFICATION } from '../../../dev/fixtures/training';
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

test("a new department's list leads to the import", async () => {
  const { user, renderApp } = createTestDevice({ role: 'admin' });
  await renderApp('/members');
  await user.press(await screen.findByRole('button', { name: 'Importer un fichier Excel' }));
  expect(await screen.findByText('Importer le personnel')).toBeOnTheScreen();
});

test('the invitations screen says when no member is left to invite', async () => {
  const { api, renderApp } = createTestDevice({ role: 'admin' });
  api.seed('/members', []);
  await renderApp('/members/invitations');
  expect(await screen.findByText('Personne à inviter')).toBeOnTheScreen();
});

test('the members who have no access are invited together', async () => {
  const { api, user, renderApp } = createTestDevice({ role: 'admin' });
  const memberIds = ['member-2', 'member-3'];
  api.seed(
    '/members',
    memberIds.map(id => buildMember({ id, authSubject: null })),
  );
  api.handle('post', '/invitations', () => undefined);
  await renderApp('/members');
  for (const name of ['Inviter', 'Tout cocher', 'Inviter 2 membres']) {
    await user.press(await screen.findByRole('button', { name }));
  }
  await screen.findByText('2 invitations envoyées');
  expect(api.listRequests('post', '/invitations')).toMatchObject([{ body: { memberIds } }]);
});

test('a member edits their phone number from their own profile', async () => {
  const { api, member, user, renderApp } = createTestDevice();
  api.handle('get', '/members/{id}/hours', () => new Promise(() => {}));
  api.handle('patch', '/me/profile', () => member);
  await renderApp(`/members/${member.id}`);
  await user.press(await screen.findByRole('button', { name: 'Téléphone' }));
  await user.paste(screen.getByLabelText('Téléphone'), '819 555-0199');
  await user.press(screen.getByRole('button', { name: 'Enregistrer' }));
  await waitFor(() =>
    expect(api.listRequests('patch', '/me/profile')).toMatchObject([
      { body: { phone: '819 555-0199' } },
    ]),
  );
});

describe('profile', () => {
  async function openProfile(role, fields = {}, certifications = []) {
    const device = createTestDevice({ role });
    const colleague = buildMember({ id: 'member-2', displayName: 'Noah Bouchard', ...fields });
    device.api.seed('/members', [device.member, colleague]);
    device.api.seed('/certifications', certifications);
    device.api.handle('get', '/members/{id}/hours', () => new Promise(() => {}));
    await device.renderApp('/members/member-2');
    await screen.findByText('Noah Bouchard');
    return device;
  }

  test("hides a colleague's private records from a firefighter", async () => {
    await openProfile('firefighter');
    expect(screen.queryByText('Certifications')).toBeNull();
  });

  test("shows a member's private records to their officer", async () => {
    await openProfile('officer');
    expect(screen.getByText('Certifications')).toBeOnTheScreen();
  });

  test('marks a skill whose certification has expired as suspended', async () => {
    const expired = { ...EXPIRING_CERTIFICATION, status: 'expired', linkedSkill: 'firefighter_1' };
    await openProfile('officer', { skills: ['firefighter_1'] }, [expired]);
    expect(await screen.findByText('Pompier I (suspendue)')).toBeOnTheScreen();
  });

  test("warns that a new email ends the current address's access", async () => {
    const { user } = await openProfile('admin');
    await user.press(screen.getByRole('button', { name: 'Modifier' }));
    await user.paste(await screen.findByLabelText('Courriel'), 'noe@tocsin.test');
    expect(await screen.findByText(/perdra son accès/)).toBeOnTheScreen();
  });

  test('calls the number without its extension', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const { user } = await openProfile('firefighter', { phone: '(819) 555-0142 poste 3' });
    await user.press(screen.getByRole('button', { name: 'Appeler' }));
    expect(openUrl).toHaveBeenCalledWith('tel:8195550142');
  });

  test('deactivates a member once confirmed', async () => {
    const { api, user } = await openProfile('admin');
    await user.press(screen.getByRole('button', { name: 'Autres actions' }));
    await user.press(screen.getByRole('button', { name: 'Désactiver' }));
    await screen.findByText('Désactiver Noah Bouchard?');
    await user.press(screen.getByRole('button', { name: 'Désactiver' }));
    await waitFor(() =>
      expect(api.listRequests('post', '/members/{id}/deactivate')).toMatchObject([
        { path: { id: 'member-2' } },
      ]),
    );
  });

  test('resends a pending invitation', async () => {
    const { user } = await openProfile('admin', {
      authSubject: null,
      invitedAt: '2027-01-10T09:00:00-05:00',
    });
    await user.press(screen.getByRole('button', { name: 'Renvoyer' }));
    expect(await screen.findByText('Invitation envoyée à Noah Bouchard')).toBeOnTheScreen();
  });

  test('shows an edit after it is saved', async () => {
    const { user } = await openProfile('admin');
    await user.press(screen.getByRole('button', { name: 'Modifier' }));
    await user.paste(await screen.findByLabelText('Nom complet'), 'Noé Bouchard');
    await user.press(screen.getByRole('button', { name: 'Enregistrer' }));
    expect(await screen.findByText('Noé Bouchard')).toBeOnTheScreen();
  });
});
