interface Waiting {
  weight: number;
  start(): void;
}

/**
 * Lets work in while that under way weighs less than `capacity`, so nothing is
 * too heavy to get its turn. Parties take turns, each in its order of arrival:
 * one that sends a lot waits behind itself.
 */
export function createSemaphore(capacity = 1) {
  /** In the order of their turns. */
  const lines = new Map<string, Waiting[]>();
  let waitingWeight = 0;
  let heldWeight = 0;

  function admit() {
    for (const [party, line] of lines) {
      if (heldWeight >= capacity) {
        return;
      }
      const { weight, start } = line.shift()!;
      lines.delete(party);
      if (line.length > 0) {
        lines.set(party, line);
      }
      waitingWeight -= weight;
      heldWeight += weight;
      start();
    }
  }

  /** Resolves to the function that releases it, which must be called once. */
  async function acquire(weight = 1, party = '') {
    await new Promise<void>(start => {
      const line = lines.get(party) ?? [];
      line.push({ weight, start });
      lines.set(party, line);
      waitingWeight += weight;
      admit();
    });
    return () => {
      heldWeight -= weight;
      admit();
    };
  }

  async function run<Result>(work: () => Promise<Result>, party?: string) {
    const release = await acquire(1, party);
    try {
      return await work();
    } finally {
      release();
    }
  }

  return { acquire, run, waitingWeight: () => waitingWeight };
}
