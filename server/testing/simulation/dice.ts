import fc from 'fast-check';

export function diceFor(seed: number) {
  const draws = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {
    seed,
    numRuns: 1,
  })[0]!;
  const below = (limit: number): number => draws.next().value % limit;
  return {
    below,
    oneIn: (count: number) => below(count) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
export type Dice = ReturnType<typeof diceFor>;
