const NAME = 'cordon-photos';
const SAVED_FOLDER = new RegExp(`file://[^"\\s]*/${NAME}/`, 'g');

export function photoFolderIn(documents: string): string {
  return `${documents}/${NAME}`;
}

/** iOS moves an app's files with each update, so saved JSON may name a folder that is gone. */
export function relocatePhotos(json: string, documents: string): string {
  return json.replaceAll(SAVED_FOLDER, () => `file://${photoFolderIn(documents)}/`);
}
