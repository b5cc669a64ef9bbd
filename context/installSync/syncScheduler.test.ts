import { createSyncScheduler } from "./syncScheduler";

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test("requests during a run cause one more run, after it", async () => {
  const performSync = jest.fn().mockResolvedValue(true);
  const { requestSync } = createSyncScheduler(performSync);
  requestSync();
  requestSync();
  requestSync();
  expect(performSync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(performSync).toHaveBeenCalledTimes(2);
});

test("the retry delay doubles from 2 seconds to a minute", async () => {
  const runTimesSec: number[] = [];
  createSyncScheduler(async () => {
    runTimesSec.push(Date.now() / 1000);
    return false;
  }).requestSync();
  await jest.advanceTimersByTimeAsync(182_000);
  expect(runTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test("a run that fails after stop is not retried", async () => {
  const performSync = jest.fn().mockResolvedValue(false);
  const { requestSync, stopSync } = createSyncScheduler(performSync);
  requestSync();
  stopSync();
  await jest.runAllTimersAsync();
  expect(performSync).toHaveBeenCalledTimes(1);
});
