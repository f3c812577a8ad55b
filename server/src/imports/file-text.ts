import { readFile, stat } from 'node:fs/promises';
import { type ImportFile, ImportRefused } from './reading';

export const MEGABYTE = 1024 * 1024;

export async function refuseLargerThan(file: ImportFile, megabytes: number): Promise<void> {
  const stats = await stat(file.path);
  if (stats.isDirectory()) throw new ImportRefused(`${file.name} is a folder. Name a file in it.`);
  if (stats.size > megabytes * MEGABYTE)
    throw new ImportRefused(`${file.name} is over the limit of ${megabytes} MB.`);
}

/** Decodes a file piece by piece. A last call with no bytes ends it. */
export function utf8Decoder(fileName: string): (bytes?: Uint8Array) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes) => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new ImportRefused(
        `${fileName} is not UTF-8 text. Save it as UTF-8; in a spreadsheet, choose "CSV UTF-8" or .xlsx.`,
      );
    }
  };
}

export async function readText(file: ImportFile, limitMegabytes: number): Promise<string> {
  await refuseLargerThan(file, limitMegabytes);
  const decode = utf8Decoder(file.name);
  return decode(await readFile(file.path)) + decode();
}
