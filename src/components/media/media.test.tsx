import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildPpeItem } from '../../../dev/fixtures/ppe';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';
import { downloadMediaForOffline } from '../../services/media/offlineFiles';
import { signOut } from '../../services/session';
import { useDictationStore } from '../../store/dictationStore';

const FORM_PATH = '/inspect/ppe/ppe-1';
let platform, api, user, renderApp;

beforeEach(() => {
  ({ platform, api, user, renderApp } = createTestDevice({ role: 'officer' }));
  api.seed('/ppe', [buildPpeItem()]);
  api.handle('get', '/media/{key}', () => 'content');
  api.handle('get', '/media/{key}/metadata', ({ path: { key } }) => {
    if (key === 'missing') throw createRefusal(404, 'not_found');
    return { key, fileName: 'plan.pdf', contentType: 'application/pdf', byteCount: 7 };
  });
  useDictationStore.setState({ isEnabled: true });
});

async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

async function takePhoto() {
  await renderApp(FORM_PATH);
  await pressButton('Ajouter une photo');
  await pressButton('Prendre une photo');
}

async function saveInspection() {
  await pressButton('Enregistrer l’inspection');
  await advanceTime(1000);
  return api.listRequests('put', '/inspections/{id}')[0].body;
}

function listUploads() {
  return api.listRequests('post', '/media').map(({ body }) => Object.fromEntries(body));
}

function listStoredDirectories() {
  return [...platform.fileStorage.contentsByPath.keys()].map(path => path.split('/')[0]);
}

describe('dictation', () => {
  test('dictated text is appended to the typed text', async () => {
    await renderApp(FORM_PATH);
    await user.paste(await screen.findByLabelText('Notes'), 'Manche usée.');
    await pressButton('Dicter');
    await act(() => platform.dictation.speakPhrase('couture à refaire'));
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Manche usée. Couture à refaire');
  });

  test.each([
    ['the microphone is denied', () => (platform.dictation.status = 'denied')],
    ['recognition is unsupported', () => (platform.dictation.status = 'unsupported')],
    ['the setting is off', () => useDictationStore.setState({ isEnabled: false })],
  ])('when %s, there is no button and typing works', async (_condition, arrange) => {
    arrange();
    await renderApp(FORM_PATH);
    await user.type(await screen.findByLabelText('Notes'), 'Usé');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Usé');
    expect(screen.queryByRole('button', { name: 'Dicter' })).toBeNull();
  });

  test('refusing the microphone prompt removes the button', async () => {
    platform.dictation.grantsAccess = false;
    await renderApp(FORM_PATH);
    await pressButton('Dicter');
    await advanceTime(100);
    expect(screen.queryByRole('button', { name: 'Dicter' })).toBeNull();
  });

  test('the first press downloads a missing language', async () => {
    platform.dictation.status = 'downloadable';
    await renderApp(FORM_PATH);
    await pressButton('Dicter');
    expect(platform.dictation.status).toBe('available');
  });

  test('closing the screen turns the microphone off', async () => {
    await renderApp(FORM_PATH);
    await pressButton('Dicter');
    const { signal } = platform.dictation.activeRecognition;
    screen.unmount();
    expect(signal.aborted).toBe(true);
  });
});

describe('photos', () => {
  test('the record names the key under which its photo is uploaded', async () => {
    await takePhoto();
    const { photoKeys } = await saveInspection();
    expect(listUploads()).toMatchObject([{ key: photoKeys[0], file: 'file:///picker/camera.jpg' }]);
  });

  test('a photo whose upload fails is shown as pending, and the form saves', async () => {
    api.handle('post', '/media', () => Promise.reject(createRefusal(500, 'internal_error')));
    await takePhoto();
    expect(await screen.findByTestId('photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Envoi en attente')).toBeOnTheScreen();
    expect((await saveInspection()).photoKeys).toHaveLength(1);
  });

  test('an upload interrupted by a restart is sent again under the same key', async () => {
    let dropConnection;
    api.handle(
      'post',
      '/media',
      () => new Promise((_resolve, reject) => (dropConnection = reject)),
    );
    await takePhoto();
    screen.unmount();
    dropConnection(createRefusal(0, 'server_unreachable'));
    api.handle('post', '/media', () => ({}));
    await renderApp();
    await advanceTime(1000);
    const [interrupted] = listUploads();
    expect(listUploads()).toEqual([interrupted, interrupted]);
    expect(listStoredDirectories()).toEqual(['downloads']);
  });

  test('with the camera denied, the form saves without a photo', async () => {
    platform.pickerResults.camera = 'denied';
    await takePhoto();
    await screen.findByText('Accès refusé. Vous pouvez continuer sans photo.');
    await pressButton('Fermer');
    expect((await saveInspection()).photoKeys).toEqual([]);
  });

  test('full storage is reported', async () => {
    platform.fileStorage.isFull = true;
    await takePhoto();
    expect(await screen.findByText(/n’a pas pu être ajouté/)).toBeOnTheScreen();
  });

  test('a file over 25 MB is refused before any upload', async () => {
    platform.pickerResults.camera[0].byteCount = 26 * 1024 * 1024;
    await takePhoto();
    expect(await screen.findByText(/dépasse la limite/)).toBeOnTheScreen();
    expect(listUploads()).toEqual([]);
  });

  async function drawOnPhoto() {
    await takePhoto();
    await pressButton('Photo 1 sur 1');
    await pressButton('Annoter');
    act(() =>
      fireGestureHandler(getByGestureTestId('drawing'), [
        { x: 0, y: 0 },
        { x: 1, y: 1 },
      ]),
    );
  }

  test('closing the editor asks before it discards a drawing', async () => {
    await drawOnPhoto();
    await pressButton('Fermer');
    expect(screen.getByText('Abandonner votre saisie?')).toBeOnTheScreen();
  });

  test('a drawing replaces the photo in the record', async () => {
    await drawOnPhoto();
    await pressButton('Terminé');
    await pressButton('Fermer');
    const { photoKeys } = await saveInspection();
    expect(photoKeys).toEqual([listUploads().find(({ file }) => file.includes('drawing')).key]);
  });

  test('a removed photo is not in the record', async () => {
    await takePhoto();
    await pressButton('Photo 1 sur 1');
    await pressButton('Retirer');
    expect((await saveInspection()).photoKeys).toEqual([]);
  });
});

describe('downloads', () => {
  test('a missing file does not stop the other downloads', async () => {
    await renderApp();
    const progress = await downloadMediaForOffline(['missing', 'a', 'b', 'c']);
    expect(progress).toEqual({ fileCount: 4, completedCount: 3, failedCount: 1, byteCount: 21 });
  });

  test('a downloaded file needs no second request', async () => {
    await renderApp();
    await downloadMediaForOffline(['a']);
    api.isReachable = false;
    expect((await downloadMediaForOffline(['a'])).completedCount).toBe(1);
  });

  test('signing out deletes downloads and keeps pending uploads', async () => {
    api.handle('post', '/media', () => Promise.reject(createRefusal(500, 'internal_error')));
    await takePhoto();
    await downloadMediaForOffline(['a']);
    await act(signOut);
    expect(listStoredDirectories()).toEqual(['uploads']);
  });
});

describe('export', () => {
  async function exportHistory() {
    await renderApp('/ppe/ppe-1');
    await pressButton('Autres actions');
    await pressButton(/Exporter l’historique/);
  }

  test('a PDF is previewed, then shared under its name', async () => {
    await exportHistory();
    await screen.findByTestId('pdf');
    await pressButton('Partager');
    expect(platform.sharedFiles).toMatchObject([{ name: 'Manteau MA-1040.pdf' }]);
  });

  test('a failed export can be retried', async () => {
    api.handle('get', '/reports/{kind}', () =>
      Promise.reject(createRefusal(500, 'internal_error')),
    );
    await exportHistory();
    await screen.findByText('L’exportation a échoué');
    api.handle('get', '/reports/{kind}', () => 'content');
    await pressButton('Réessayer');
    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  beforeEach(() => {
    api.handle('get', '/members/{id}/hours', () => Promise.reject(createRefusal(404, 'not_found')));
  });

  test('an attached PDF opens from the documents', async () => {
    await renderApp('/members/member-1');
    await pressButton(/Ajouter un premier document/);
    await user.paste(screen.getByLabelText('Titre'), 'Permis 4A');
    await pressButton('Joindre un fichier');
    await pressButton('Choisir un PDF');
    await pressButton('Enregistrer');
    await pressButton(/^Permis 4A/);
    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });

  test('a document whose file has not arrived shows a placeholder', async () => {
    api.seed('/member-documents', [{ id: 'document-1', title: 'Permis', documentKey: 'missing' }]);
    await renderApp('/members/member-1');
    expect(await screen.findByText('Fichier non disponible')).toBeOnTheScreen();
  });

  test('a member changes their photo', async () => {
    await renderApp('/members/member-1');
    await pressButton('Changer la photo de profil');
    await pressButton('Choisir une photo');
    expect(api.listRequests('put', '/members/{id}/photo')).toMatchObject([
      { body: { photoKey: listUploads()[0].key } },
    ]);
  });
});
