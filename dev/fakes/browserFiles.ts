import type { FileWriter, ShareSheet } from '../../src/types/services';

/** Keeps written files as object URLs; sharing a file downloads it. */
export function createBrowserFiles(): { fileWriter: FileWriter; shareSheet: ShareSheet } {
  const fileNamesByUri = new Map<string, string>();

  return {
    fileWriter: {
      writeFile: (fileName, content) => {
        const uri = URL.createObjectURL(new Blob([typeof content === 'string' ? content : content.slice()]));
        fileNamesByUri.set(uri, fileName);
        return uri;
      },
      deleteFiles: () => {
        fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
        fileNamesByUri.clear();
      },
    },
    shareSheet: {
      isAvailable: async () => true,
      shareFile: async (uri) => {
        Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUri.get(uri) }).click();
      },
    },
  };
}
