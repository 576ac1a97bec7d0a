/**
 * Bounds what parties hold of something, each and in all. The last half of it
 * goes only to those who hold none, so a few cannot shut out the rest.
 */
export function createQuota(most: { each: number; inAll: number }) {
  const held = new Map<string, number>();
  let heldInAll = 0;

  function add(party: string, amount: number) {
    const total = (held.get(party) ?? 0) + amount;
    heldInAll += amount;
    if (total > 0) {
      held.set(party, total);
    } else {
      held.delete(party);
    }
  }

  return {
    /** False, with nothing taken, if there is no room. */
    take(party: string, amount: number) {
      const own = held.get(party) ?? 0;
      const fits =
        own + amount <= most.each &&
        heldInAll + amount <= (own > 0 ? most.inAll / 2 : most.inAll);
      if (fits) {
        add(party, amount);
      }
      return fits;
    },
    giveBack: (party: string, amount: number) => add(party, -amount),
  };
}
