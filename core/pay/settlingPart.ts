/** As much of an adjustment as is owed, either way. The rest is HR's own, and is never asked back. */
export const settlingPart = (amount: number, owed: number) =>
  Math.min(Math.max(amount, Math.min(owed, 0)), Math.max(owed, 0));
