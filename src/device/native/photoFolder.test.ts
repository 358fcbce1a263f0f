import { expect, test } from '@jest/globals';

import { photoFolderIn, relocatePhotos } from './photoFolder';

const BEFORE_UPDATE = '/var/mobile/Containers/Data/Application/AAAA/Documents';
const AFTER_UPDATE = '/var/mobile/Containers/Data/Application/BBBB/Documents';

// redux-persist saves each field as JSON inside JSON.
function savedOutbox(documents: string): string {
  const items = ['a', 'b'].map((name) => ({
    uri: `file://${photoFolderIn(documents)}/${name}.jpg`,
  }));
  return JSON.stringify({ items: JSON.stringify([{ text: 'file:///notes.txt' }, ...items]) });
}

test('queued photos follow the folder through an update, and nothing else changes', () => {
  expect(relocatePhotos(savedOutbox(BEFORE_UPDATE), AFTER_UPDATE)).toBe(savedOutbox(AFTER_UPDATE));
});
