import PQueue from "p-queue";

import type { HostQueue, HostTask } from "../../types/dependencies";

export function createHostQueue<Result>(limits: {
  concurrency: number;
  hostConcurrency: number;
}): HostQueue<Result> {
  const sharedQueue = new PQueue({ concurrency: limits.concurrency });
  const hostQueues = new Map<string, PQueue>();
  const activeTasks = new Map<string, { task: HostTask; promise: Promise<Result> }>();

  function getHostQueue(host: string): PQueue {
    let hostQueue = hostQueues.get(host);
    if (!hostQueue) {
      hostQueue = new PQueue({ concurrency: limits.hostConcurrency });
      hostQueue.on("idle", () => hostQueues.delete(host));
      hostQueues.set(host, hostQueue);
    }
    return hostQueue;
  }

  return {
    addTask(task, runTask) {
      const activeTask = activeTasks.get(task.key);
      if (activeTask) return activeTask.promise;
      // The host slot is taken first, so a task that waits for its host holds no shared slot.
      const options = { priority: task.priority ?? 0 };
      const promise = getHostQueue(task.host)
        .add(() => sharedQueue.add(runTask, options), options)
        .finally(() => activeTasks.delete(task.key));
      activeTasks.set(task.key, { task, promise });
      return promise;
    },
    listTasks: () => [...activeTasks.values()].map(({ task }) => task),
    async waitUntilIdle() {
      while (activeTasks.size > 0) {
        await Promise.allSettled([...activeTasks.values()].map(({ promise }) => promise));
      }
    },
  };
}
