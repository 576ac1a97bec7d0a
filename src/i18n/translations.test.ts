import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import validation from './fil/validation.json';
import { filipinoMessage } from './translateMessage';

const CORE = join(__dirname, '../../core');
const SENTENCE = /^[A-Z].* .*\.$/;

/** Each key of a file, with the placeholders that its text uses. */
function shapeOf(node: string | object): unknown {
  return typeof node === 'string'
    ? [...new Set(node.match(/{{.+?}}/g))].sort()
    : Object.fromEntries(
        Object.entries(node).map(([key, value]) => [key, shapeOf(value)]),
      );
}

/** The sentences in a source file, with a number for whatever is filled in. */
function sentencesIn(path: string) {
  const texts: string[] = [];
  function visit(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) {
      texts.push(node.text);
    } else if (ts.isTemplateExpression(node)) {
      const rest = node.templateSpans.map(span => span.literal.text);
      texts.push([node.head.text, ...rest].join('12'));
    }
    const isApiReference =
      ts.isCallExpression(node) &&
      /\.(describe|meta)$/.test(node.expression.getText());
    (isApiReference ? node.expression : node).forEachChild(visit);
  }
  const source = readFileSync(path, 'utf8');
  visit(ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true));
  return texts.filter(text => SENTENCE.test(text));
}

test.each(readdirSync(join(__dirname, 'en')))(
  '%s has the same keys and placeholders in Filipino',
  file => {
    expect(shapeOf(require(`./fil/${file}`))).toEqual(
      shapeOf(require(`./en/${file}`)),
    );
  },
);

test("every message of core's schemas and rules is in fil/validation.json", () => {
  const sentences = readdirSync(CORE, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.ts'))
    .filter(file => !/\.test\.|testing|node_modules/.test(file))
    .flatMap(file => sentencesIn(join(CORE, file)));

  expect(sentences).toContain('Enter your password.');
  expect(sentences.filter(sentence => !filipinoMessage(sentence))).toEqual([]);
});

test('a translated message keeps every name and number', () => {
  const slots = (text: string) => text.match(/\{\d\}/g)?.sort();
  for (const [english, filipino] of Object.entries(validation)) {
    expect([english, slots(filipino)]).toEqual([english, slots(english)]);
  }
  expect(filipinoMessage('That employee number belongs to A. $& Peña.')).toBe(
    'Kay A. $& Peña ang employee number na iyan.',
  );
});
