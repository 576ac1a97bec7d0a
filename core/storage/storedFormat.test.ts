import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { columnFormat, phoneFormat } from './storedFormat';

test('each envelope is written as it was released', () => {
  expect(phoneFormat(z.number()).write(7)).toBe('{"version":1,"value":7}');
  expect(columnFormat(z.number()).write(7)).toBe('[1,7]');
});

describe.each([phoneFormat, columnFormat])('%o', format => {
  const first = format(z.object({ hours: z.number() }));
  const second = first.upgradedTo(z.object({ minutes: z.number() }), old => ({
    minutes: old.hours * 60,
  }));
  const third = second.upgradedTo(z.array(z.number()), old => [old.minutes]);

  test('every earlier version is read through the chain of upgrades', () => {
    const texts = [
      first.write({ hours: 2 }),
      second.write({ minutes: 120 }),
      third.write([120]),
    ];
    expect(texts.map(third.read)).toEqual([[120], [120], [120]]);
  });

  test('a newer version is refused by its number, though its shape would pass', () => {
    const text = third.upgradedTo(z.array(z.number()), old => old).write([1]);
    expect(() => third.read(text)).toThrow(
      'version 4, and this release reads 1 to 3',
    );
    expect(third.tryRead(text)).toBeUndefined();
  });

  test.each([
    '',
    '{"ver',
    'null',
    '7',
    '[]',
    '[0,[1]]',
    first.write({} as any),
  ])('a damaged text is never taken for a value: %j', text => {
    expect(() => third.read(text)).toThrow();
    expect(third.tryRead(text)).toBeUndefined();
  });

  test('a fault in an upgrade does not pass for damage', () => {
    const faulty = first.upgradedTo(z.number(), (old: any) => old.no.field);
    expect(() => faulty.tryRead(first.write({ hours: 2 }))).toThrow(TypeError);
  });
});
