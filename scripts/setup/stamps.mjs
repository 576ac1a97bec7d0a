import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/**
 * @param {string} input A file or folder, from the root.
 * @returns {string[]}
 */
function filesIn(input) {
  const stats = fs.statSync(path.join(ROOT, input), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) {
    return stats ? [input] : [];
  }
  return fs
    .readdirSync(path.join(ROOT, input))
    .filter(name => !/^(node_modules|testing)$|\.test\./.test(name))
    .sort()
    .flatMap(name => filesIn(path.join(input, name)));
}

/**
 * Remembers what a step was made from, so that it is redone only on a change.
 * @param {string} stampFile
 * @param {string[]} inputs
 */
export function stampOf(stampFile, inputs) {
  const file = path.join(ROOT, stampFile);
  // Native addons are built for one Node ABI.
  const hash = createHash('sha256').update(process.versions.modules);
  for (const input of inputs.flatMap(filesIn)) {
    hash.update(input).update(fs.readFileSync(path.join(ROOT, input)));
  }
  const digest = hash.digest('hex');
  return {
    isCurrent: fs.existsSync(file) && fs.readFileSync(file, 'utf8') === digest,
    save: () => fs.writeFileSync(file, digest),
  };
}
