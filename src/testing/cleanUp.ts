type Step = () => unknown;

// On the global object, so that it outlives `jest.resetModules`.
const shared = globalThis as { cleanUpSteps?: Step[] };

if (!shared.cleanUpSteps) {
  const steps: Step[] = (shared.cleanUpSteps = []);
  afterEach(async () => {
    for (const step of steps.splice(0).reverse()) {
      await step();
    }
  });
}

/** Runs when the current test ends, the latest first. */
export const afterThisTest = (step: Step) => shared.cleanUpSteps?.push(step);
