import { createSemaphore } from './semaphore';

/** Runs the registered tasks in turn, never two rounds at once. */
export function createTicker() {
  const tasks: (() => Promise<void>)[] = [];
  const rounds = createSemaphore();
  let timer: NodeJS.Timeout | undefined;

  const runDue = () =>
    rounds.run(async () => {
      for (const task of tasks) {
        await task();
      }
    });

  return {
    add: (task: () => Promise<void>) => void tasks.push(task),
    runDue,
    /** A failure is reported once, not on every tick of a long outage. */
    start(intervalMs: number, report: (error: unknown) => void) {
      let failing = false;
      timer = setTimeout(async () => {
        try {
          await runDue();
          failing = false;
        } catch (error) {
          if (!failing) {
            report(error);
          }
          failing = true;
        }
        timer?.refresh();
      }, intervalMs);
    },
    async stop() {
      clearTimeout(timer);
      timer = undefined;
      await rounds.run(async () => {});
    },
  };
}
