import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { CoreServices, DateTimeInputProps, TokenStorage } from '../../src/platform/core';
import { createInMemoryApi, type InMemoryApi } from './inMemoryApi';

export type FakeCoreServices = CoreServices & { api: InMemoryApi };

function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactNode {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | undefined;
  return {
    readRefreshToken: async () => storedToken,
    writeRefreshToken: async token => {
      storedToken = token;
    },
    deleteRefreshToken: async () => {
      storedToken = undefined;
    },
  };
}

export function createFakeCoreServices(): FakeCoreServices {
  const api = createInMemoryApi();
  return {
    api,
    defaultServerUrl: 'https://tocsin.test',
    canChangeServer: true,
    deviceName: 'Test device',
    tokenStorage: createFakeTokenStorage(),
    httpAdapter: api.adapter,
    DateTimeInput: FakeDateTimeInput,
    copyText: null,
  };
}
