import { Cron } from 'croner';
import type { Logger } from 'pino';

export type Job = { name: string; pattern: string; run: () => Promise<void> };

/** Runs job at once and then on its cron pattern, without overlap. Disposal awaits the active run. */
export function scheduleJob(job: Job, logger: Logger): AsyncDisposable {
  let activeRun: Promise<void> | undefined;

  function startRun(): void {
    activeRun ??= job
      .run()
      .catch((error: unknown) => logger.error({ job: job.name, err: error }, 'Job failed'))
      .finally(() => {
        activeRun = undefined;
      });
  }

  const cron = new Cron(job.pattern, startRun);
  startRun();
  return {
    [Symbol.asyncDispose]: async () => {
      cron.stop();
      await activeRun;
    },
  };
}
