import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { ASSET, DEFICIENCY, INSPECTION } from '../../../dev/fixtures/assets';
import { setIsOnline } from '../../../dev/testing/connection';
import { createAssetDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';
import { advanceTime } from '../../../dev/testing/renderApp';

const FORM_PATH = `/inspect/asset/${ASSET.id}`;
let device;

beforeEach(() => {
  device = createAssetDevice();
  device.api.handle('put', '/inspections/{id}', ({ path, body }) => {
    const entity = { ...INSPECTION, ...body, id: path.id };
    device.api.seed('/inspections', [entity]);
    return { entity, applied: true };
  });
});

async function findAnswer(item, name) {
  return within(await screen.findByLabelText(item)).getByRole('radio', { name });
}

async function answerItem(item, name) {
  await device.user.press(await findAnswer(item, name));
}

async function saveInspection(label = 'Enregistrer l’inspection') {
  await pressControl(label);
  await advanceTime(1000);
  return device.listBodies('put', '/inspections/{id}')[0];
}

test('a failed inspection shows the asset out of service, and its photo', async () => {
  await device.renderApp(`/assets/${ASSET.id}`);
  await pressControl('Faire une inspection');
  await pressControl('Tout conforme, Pompe');
  await setIsOnline(device, false);
  await pressControl('Ajouter une photo');
  await pressControl('Prendre une photo');
  await pressControl(/^Non conforme/, 'radio');
  await saveInspection();
  expect(await screen.findByText('Hors service')).toBeOnTheScreen();
  await pressControl('À envoyer');
  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
});

test('an inspection saves without a photo when the camera is denied', async () => {
  device.platform.pickerResults.camera = 'denied';
  await device.renderApp(FORM_PATH);
  await pressControl('Tout conforme, Pompe');
  await pressControl('Ajouter une photo');
  await pressControl('Prendre une photo');
  await pressControl('Fermer');
  expect(await saveInspection()).toMatchObject({ result: 'pass', photoKeys: [] });
});

test('passing a section keeps the defect already reported in it', async () => {
  await device.renderApp(FORM_PATH);
  await answerItem('Vannes', 'Défaut');
  await pressControl('Tout conforme, Pompe');
  expect(await saveInspection()).toMatchObject({
    result: 'deficiency',
    checklist: [{ ok: false, severity: 'minor' }, { ok: true }, { ok: true }],
  });
});

describe('a major defect', () => {
  beforeEach(async () => {
    await device.renderApp(FORM_PATH);
    await answerItem('Vannes', 'Défaut');
    await pressControl('Majeur', 'tab');
  });

  test('selects a failure and states its consequence', () => {
    expect(screen.getByRole('radio', { name: /sera mis hors service/ })).toBeChecked();
  });

  test('can be saved without the unanswered items', async () => {
    expect(await saveInspection('Enregistrer sans terminer')).toMatchObject({
      result: 'fail',
      checklist: [{ item: 'Vannes' }],
    });
  });
});

test('an invalid reading is marked and nothing is sent', async () => {
  await device.renderApp(FORM_PATH);
  await device.fillField('Lecture en kPa', '10,5,0');
  await pressControl('Tout conforme, Pompe');
  expect(await saveInspection()).toBeUndefined();
  expect(screen.getByText('Entrez un nombre.')).toBeOnTheScreen();
});

test('an invalid reading does not block an item that became not applicable', async () => {
  await device.renderApp(FORM_PATH);
  await device.fillField('Lecture en kPa', '10,5,0');
  await answerItem('Pression', 'S. O.');
  await pressControl('Tout conforme, Pompe');
  expect(await saveInspection()).toMatchObject({ result: 'pass' });
});

test('the result leaves the footer while the keyboard is open', async () => {
  await device.renderApp(FORM_PATH);
  await pressControl('Tout conforme, Pompe');
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));
  expect(screen.queryByText('Résultat : Conforme')).toBeNull();
  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText('Résultat : Conforme')).toBeOnTheScreen();
});

describe('an item with an open deficiency', () => {
  async function openForm() {
    device.api.seed('/deficiencies', [DEFICIENCY]);
    await device.renderApp(FORM_PATH);
    await screen.findByText('Déjà signalé le 11 janvier 2027');
    await pressControl('Tout conforme, Pompe');
  }

  test('stays unanswered when its section is passed', async () => {
    await openForm();
    expect(await findAnswer('Vannes', 'Conforme')).not.toBeChecked();
  });

  test('resolves the deficiency when it passes', async () => {
    await openForm();
    await answerItem('Vannes', 'Conforme');
    expect((await saveInspection()).resolvedDeficiencyIds).toEqual([DEFICIENCY.id]);
  });

  test('keeps the deficiency open when its pass is withdrawn', async () => {
    await openForm();
    await answerItem('Vannes', 'Conforme');
    await answerItem('Vannes', 'Défaut');
    expect((await saveInspection()).resolvedDeficiencyIds).toEqual([]);
  });

  test("keeps the deficiency's severity when it is reported again", async () => {
    await openForm();
    await answerItem('Vannes', 'Défaut');
    expect((await saveInspection()).checklist[0].severity).toBe('major');
  });

  test('leaves the deficiency to an officer when a firefighter passes it', async () => {
    device = createAssetDevice({
      role: 'firefighter',
      department: { firefightersCanInspect: true },
    });
    await openForm();
    await answerItem('Vannes', 'Conforme');
    expect((await saveInspection()).resolvedDeficiencyIds).toEqual([]);
  });
});

test('a deficiency corrected offline leaves the open list before it is sent', async () => {
  device.api.seed('/deficiencies', [DEFICIENCY]);
  await device.restartOffline(`/assets/${ASSET.id}`);
  await pressControl('Faire une inspection');
  await pressControl(/Vannes/, 'checkbox');
  await pressControl('Tout conforme, Pompe');
  await saveInspection();
  expect(await screen.findByText('Rien à corriger')).toBeOnTheScreen();
});

describe('draft', () => {
  async function restartApp() {
    screen.unmount();
    await device.renderApp(FORM_PATH);
  }

  beforeEach(async () => {
    await device.renderApp(FORM_PATH);
    await pressControl('Tout conforme, Pompe');
  });

  test('is restored after a restart', async () => {
    await restartApp();
    expect(await findAnswer('Vannes', 'Conforme')).toBeChecked();
  });

  test('is deleted once the inspection is saved', async () => {
    await saveInspection();
    await restartApp();
    expect(await findAnswer('Vannes', 'Conforme')).not.toBeChecked();
  });
});

test('spoken answers fill the items in order', async () => {
  await device.renderApp(FORM_PATH);
  await pressControl('Mode mains libres');
  for (const phrase of ['Défaut fuite à la vanne', '1050', 'sans objet']) {
    await act(() => device.platform.dictation.speakPhrase(phrase));
    await advanceTime(1000);
  }
  expect((await saveInspection()).checklist).toMatchObject([
    { ok: false, note: 'Fuite à la vanne' },
    { ok: true, value: 1050, unit: 'kPa' },
    { ok: null },
  ]);
});

test("an inspection at 21:30 takes the department's date", async () => {
  jest.setSystemTime(new Date('2027-01-15T21:30:00-05:00'));
  await device.renderApp(FORM_PATH);
  await pressControl('Tout conforme, Pompe');
  expect((await saveInspection()).date).toBe('2027-01-15');
});

test('a firefighter cannot open the form unless the department allows it', async () => {
  await createAssetDevice({ role: 'firefighter' }).renderApp(FORM_PATH);
  expect(await screen.findByText('Accès non autorisé')).toBeOnTheScreen();
});

test('the full history opens a saved inspection with its readings', async () => {
  device.api.seed('/inspections', [
    { ...INSPECTION, checklist: [{ item: 'Pression', ok: true, value: 950.5, unit: 'kPa' }] },
  ]);
  await device.renderApp(`/inspections/asset/${ASSET.id}`);
  await pressControl(/5 janvier 2027/);
  expect(await screen.findByText('950,5 kPa')).toBeOnTheScreen();
});

test('a listed inspection opens offline', async () => {
  device.api.seed('/inspections', [{ ...INSPECTION, notes: 'Plein fait' }]);
  await device.renderApp(`/assets/${ASSET.id}`);
  await screen.findByText('5 janvier 2027');
  await setIsOnline(device, false);
  await pressControl(/5 janvier 2027/);
  expect(await screen.findByText('Plein fait')).toBeOnTheScreen();
});
