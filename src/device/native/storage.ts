import type { Storage } from '../Device';

import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { relocatePhotos } from './photoFolder';

export const storage: Storage = {
  async getItem(key) {
    const saved = await AsyncStorage.getItem(key);
    return saved && relocatePhotos(saved, DocumentDirectoryPath);
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};
