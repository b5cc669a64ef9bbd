import { createSyncScheduler } from "./syncScheduler";

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test("requests during a run cause one more run, after it", async () => {
  const sync = jest.fn().mockResolvedValue(true);
  const { request } = createSyncScheduler(sync);
  request();
  request();
  request();
  expect(sync).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(sync).toHaveBeenCalledTimes(2);
});

test("the retry delay doubles from 2 seconds to a minute", async () => {
  const runTimesSec: number[] = [];
  createSyncScheduler(async () => {
    runTimesSec.push(Date.now() / 1000);
    return false;
  }).request();
  await jest.advanceTimersByTimeAsync(182_000);
  expect(runTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test("a run that fails after stop is not retried", async () => {
  const sync = jest.fn().mockResolvedValue(false);
  const { request, stop } = createSyncScheduler(sync);
  request();
  stop();
  await jest.runAllTimersAsync();
  expect(sync).toHaveBeenCalledTimes(1);
});
