import { Directory, File, Paths } from 'expo-file-system';

import type { FileWriter } from '../../types/services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'export');
}

export const deviceFileWriter: FileWriter = {
  writeFile: (fileName, content) => {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(content);
    return file.uri;
  },
  deleteFiles: () => {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
