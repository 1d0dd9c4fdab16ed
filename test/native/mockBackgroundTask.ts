// Import this module before the adapter under test.
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

/** Returns the arguments of the latest `defineTask` call. */
export function getDefinedTask(): { taskName: string; runTask: () => Promise<number> } {
  const [taskName, runTask] = jest.requireMock("expo-task-manager").defineTask.mock.lastCall;
  return { taskName, runTask };
}
