import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OfflineServices } from '../offline';

export const offlineServices: OfflineServices = { keyValueStorage: AsyncStorage };
