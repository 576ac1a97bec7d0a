import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { groupBy } from '../platform/db/groupBy';

const PICTURE = /[-_ ]*\d*\.(jpe?g|png|webp)$/i;

/**
 * The pictures of each person who has at least two: in a folder each, or in one
 * folder and numbered, like `ana-1.jpg`.
 */
export function photosByPerson(folder: string) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => PICTURE.test(file) && !/(^|[\\/])\./.test(file))
    .sort();
  const people = groupBy(files, file =>
    dirname(file) === '.' ? file.replace(PICTURE, '') : dirname(file),
  );
  return [...people]
    .filter(([, photos]) => photos.length >= 2)
    .map(([name, photos]) => ({
      name,
      photos: photos.map(file => join(folder, file)),
    }));
}
