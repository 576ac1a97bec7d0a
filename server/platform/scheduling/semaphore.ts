/**
 * Lets work in, in order of arrival, while that under way weighs less than
 * `capacity`. So nothing is too heavy to get its turn.
 */
export function createSemaphore(capacity = 1) {
  const waiting: { weight: number; start(): void }[] = [];
  let waitingWeight = 0;
  let heldWeight = 0;

  function admit() {
    while (waiting.length > 0 && heldWeight < capacity) {
      const { weight, start } = waiting.shift()!;
      waitingWeight -= weight;
      heldWeight += weight;
      start();
    }
  }

  /** Resolves to the function that releases it, which must be called once. */
  async function acquire(weight = 1) {
    await new Promise<void>(start => {
      waiting.push({ weight, start });
      waitingWeight += weight;
      admit();
    });
    return () => {
      heldWeight -= weight;
      admit();
    };
  }

  async function run<Result>(work: () => Promise<Result>) {
    const release = await acquire();
    try {
      return await work();
    } finally {
      release();
    }
  }

  return { acquire, run, waitingWeight: () => waitingWeight };
}
