import { guardFinder } from './namedGuards';

const { namedIn } = guardFinder(
  [
    ['S-1', 'Juan Cruz'],
    ['S-10', 'Juan Cruz Jr.'],
    ['S-25', 'José Peña'],
    ['S-3', 'Ana Reyes'],
    ['S-4', 'Ana Reyes'],
  ].map(([detail, label]) => ({ value: detail, label, detail })),
);

test.each([
  [' s-1 ', 'S-1'],
  ['S-1, S-10 S-3', 'S-1,S-10,S-3'],
  ['CRUZ, Juan', 'S-1'],
  ['pena', 'S-25'],
  ['S-4\tAna Reyes', 'S-4'],
  ['Ana Reyes', ''],
  ['Juan', ''],
  ['S-2', ''],
  ['S-1, S-99', ''],
])('%j names %j', (line, numbers) => {
  expect(
    namedIn(line)
      .map(guard => guard.value)
      .join(),
  ).toBe(numbers);
});
