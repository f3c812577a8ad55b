import { downloadCSV } from 'react-admin';

export function download(fileName: string, csv: string | Uint8Array): void {
  // Reading the reply as text dropped the mark that tells Excel that the file is UTF-8.
  downloadCSV(`\ufeff${String(csv)}`, fileName.replace(/\.csv$/, ''));
}
