import type { Photos } from '../photos';

import { exists, unlink } from '@dr.pogodin/react-native-fs';

import { pickPhoto } from './pickPhoto';
import { Viewfinder } from './Viewfinder';

export const photos: Photos = {
  async attach(form, field, { uri }) {
    // React Native would report a missing file as a network failure.
    if (!(await exists(uri))) {
      throw new Error('This photo is no longer on the phone. Add it again.');
    }
    form.append(field, { name: 'photo.jpg', type: 'image/jpeg', uri });
  },
  async discard({ uri }) {
    if (await exists(uri)) {
      await unlink(uri);
    }
  },
  pick: pickPhoto,
  Viewfinder,
};
