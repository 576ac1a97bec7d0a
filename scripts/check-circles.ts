// Fails when the files and folders of any one folder import each other in a circle.
import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';

const SOURCE = /(\.web)?\.tsx?$/;
const TEST = /\.test\.|\/testing\//;

const files = ['core', 'server', 'src']
  .flatMap(root =>
    readdirSync(root, { recursive: true, encoding: 'utf8' }).map(name =>
      posix.join(root, name.replaceAll('\\', '/')),
    ),
  )
  .filter(file => SOURCE.test(file) && !TEST.test(file));

/** For each file or folder: the siblings that it imports, with one import that shows it. */
const imports = new Map<string, Map<string, string>>();
for (const file of files) {
  const from = file.replace(SOURCE, '').split('/');
  const { importedFiles } = ts.preProcessFile(readFileSync(file, 'utf8'));
  for (const { fileName } of importedFiles) {
    const to = posix.join(file, '..', fileName).split('/');
    const depth = from.findIndex((part, index) => part !== to[index]) + 1;
    if (fileName.startsWith('.') && depth > 0) {
      const importer = from.slice(0, depth).join('/');
      const siblings = imports.get(importer) ?? new Map<string, string>();
      siblings.set(to.slice(0, depth).join('/'), `${file} → ${fileName}`);
      imports.set(importer, siblings);
    }
  }
}

const visited = new Set<string>();
function visit(entry: string, path: { from: string; by: string }[]) {
  const start = path.findIndex(step => step.from === entry);
  if (start >= 0) {
    const steps = path.slice(start).map(step => step.by);
    console.error(['These imports form a circle:', ...steps].join('\n  '));
    process.exitCode = 1;
  } else if (!visited.has(entry)) {
    visited.add(entry);
    imports
      .get(entry)
      ?.forEach((by, next) => visit(next, [...path, { from: entry, by }]));
  }
}
imports.forEach((_, entry) => visit(entry, []));
