// Keeps the letters and digits of most scripts, and excludes separators, dots, control characters and emoji.
const UNSAFE_CHARACTERS = /[^0-9A-Za-z\u00C0-\u1FFF\u3040-\uD7A3]+/;

/** Returns, for example, "queenright-Clover-Hill-daily-records.csv". */
export function createExportFileName(colonyName: string, contentName: string, extension: 'csv' | 'zip'): string {
  const nameWords = colonyName.split(UNSAFE_CHARACTERS).filter((word) => word !== '');
  return `${['queenright', ...nameWords, contentName].join('-')}.${extension}`;
}
