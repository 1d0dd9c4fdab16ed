import { describePlatform } from "../../../test/native/describePlatform";
import { getDefinedTask } from "../../../test/native/mockBackgroundTask";
import { MINUTE_MS } from "../../services/limits";
import { defineBackgroundTask, phoneBackgroundScheduler } from "./backgroundTask";

const { addExpirationListener, BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } =
  jest.requireMock("expo-background-task");

function defineTask(runTask: (signal: AbortSignal) => Promise<unknown>) {
  defineBackgroundTask(runTask, { logWarning: jest.fn() });
  return getDefinedTask();
}

function waitForAbort(signal: AbortSignal) {
  return new Promise((resolve) => signal.addEventListener("abort", resolve));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("registers the defined task with an interval in minutes", async () => {
  const { taskName } = defineTask(waitForAbort);

  await phoneBackgroundScheduler.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

it("unregisters the task when disabled", async () => {
  const { taskName } = defineTask(waitForAbort);

  await phoneBackgroundScheduler.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it("reports a rejected run as failed", async () => {
  const { runTask } = defineTask(() => Promise.reject(new Error("disk I/O error")));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

it("aborts the signal before Android's limit of 10 minutes", async () => {
  const result = defineTask(waitForAbort).runTask();

  jest.advanceTimersByTime(10 * MINUTE_MS - 1);

  expect(await result).toBe(BackgroundTaskResult.Success);
});

describePlatform("ios", () => {
  it("aborts the signal when the task expires", async () => {
    const result = defineTask(waitForAbort).runTask();

    addExpirationListener.mock.lastCall[0]();

    expect(await result).toBe(BackgroundTaskResult.Success);
  });
});
