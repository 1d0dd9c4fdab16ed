import type { Dependencies } from "../../types/dependencies";

/** Runs a task that requests `url` for the feed or article `id`, or joins the same running task. */
export function queueFeedTask(
  { feedQueue }: Pick<Dependencies, "feedQueue">,
  { id, url, priority }: { id: string; url: string; priority: number },
  runTask: () => Promise<void>,
): Promise<void> {
  // Parsing hundreds of URLs in one task would block the JavaScript thread.
  const host = url.split("/")[2] ?? "";
  return feedQueue.addTask({ key: `${id} ${url}`, host, priority }, runTask);
}

/** Like `Promise.all`, but rejects only after every promise has settled. */
export async function waitForAll(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
