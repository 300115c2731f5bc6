import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { scheduleJob } from './scheduler.ts';

function scheduleEverySecond(run: () => Promise<void>): AsyncDisposable {
  return scheduleJob({ name: 'test', pattern: '* * * * * *', run }, pino({ level: 'silent' }));
}

beforeEach(() => void vi.useFakeTimers({ now: new Date('2026-06-01T00:00:00Z') }));
afterEach(() => void vi.useRealTimers());

describe('scheduleJob', () => {
  it('runs at once', async () => {
    const run = vi.fn(() => Promise.resolve());

    await scheduleEverySecond(run)[Symbol.asyncDispose]();

    expect(run).toHaveBeenCalledOnce();
  });

  it('runs again after a failure', async () => {
    const run = vi.fn(() => Promise.reject(new Error('injected failure')));
    const job = scheduleEverySecond(run);

    await vi.advanceTimersByTimeAsync(2500);
    await job[Symbol.asyncDispose]();

    expect(run).toHaveBeenCalledTimes(3);
  });

  it('starts no run while one is active', async () => {
    const run = vi.fn(() => Promise.withResolvers<undefined>().promise);
    scheduleEverySecond(run);

    await vi.advanceTimersByTimeAsync(2500);

    expect(run).toHaveBeenCalledOnce();
  });

  it('awaits the active run on disposal', async () => {
    const startTimeMs = Date.now();
    const job = scheduleEverySecond(() => new Promise((resolve) => setTimeout(resolve, 5000)));

    const disposalTimeMs = job[Symbol.asyncDispose]().then(() => Date.now());
    await vi.runAllTimersAsync();

    expect(await disposalTimeMs).toBe(startTimeMs + 5000);
  });
});
