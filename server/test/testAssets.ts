import { randomUUID } from 'node:crypto';
import { expectSuccess } from './testDepartment.ts';

export function addAsset({ admin, stationId }, fields = {}) {
  return expectSuccess(
    admin.post('/assets', {
      stationId,
      kind: 'vehicle',
      name: 'Autopompe 201',
      serial: 'SP-2019',
      ...fields,
    }),
  );
}

export function readAsset(client, asset) {
  return expectSuccess(client.get(`/assets/${asset.id}`));
}

export function putInspection(client, asset, { id = randomUUID(), ...fields } = {}) {
  return client.put(`/inspections/${id}`, {
    targetType: 'asset',
    targetId: asset.id,
    date: '2027-01-09',
    result: 'pass',
    ...fields,
  });
}

export async function listItems(client, path) {
  return (await expectSuccess(client.get(path))).items;
}
