import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The full path of the first of these programs on the PATH, or in `elsewhere`. */
export function findProgram(names: string[], elsewhere: string[] = []) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...elsewhere];
  return names
    .flatMap(name => folders.map(folder => join(folder, name)))
    .find(existsSync);
}

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  findProgram(['chromium', 'chromium-browser', 'google-chrome']);
