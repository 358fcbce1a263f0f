import type { Files } from '../Device';

import { SECOND } from '@cordon/contract/time';
import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// On Android, the cache is the one private folder that other apps can be handed a file from.
const FOLDER = `${CachesDirectoryPath}/exports`;

export const files: Files = {
  async share({ fileName, headers, mimeType, url }) {
    // The chosen app may read a file after the sheet closes, so each goes only at the next export.
    if (await exists(FOLDER)) {
      await unlink(FOLDER);
    }
    await mkdir(FOLDER);

    const path = `${FOLDER}/${fileName.replaceAll(/[^\w.-]+/g, '-')}`;
    const { statusCode } = await downloadFile({
      cacheable: false,
      connectionTimeout: 15 * SECOND,
      fromUrl: url,
      headers,
      toFile: path,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`The server answered ${statusCode}.`);
    }
    await Share.open({ failOnCancel: false, type: mimeType, url: `file://${path}` });
  },
};
