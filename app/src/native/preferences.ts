import { File, Paths } from 'expo-file-system';
import type { PreferenceStore } from '../ports/preferences';

const fileName = 'preferences.json';

export const preferences: PreferenceStore = {
  async readText() {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },
  async writeText(text) {
    // Writing in place would truncate the saved preferences when the disk is full.
    const temporaryFile = new File(Paths.document, `${fileName}.tmp`);
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(Paths.document, fileName), { overwrite: true });
  },
};
