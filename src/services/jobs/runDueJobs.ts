import type { Dependencies } from "../../types/dependencies";
import { cleanUpFiles } from "../files/cleanUpFiles";
import { processPendingLinks } from "../links/processPendingLinks";
import { checkDueWatchers } from "../watchers/checkWatcher";

type Job = (dependencies: Dependencies, signal?: AbortSignal) => Promise<unknown>;

export type JobOptions = { trigger: "foreground" | "background"; signal?: AbortSignal };
export type JobFailure = { jobName: string; error: unknown };

/** Performs everything that is overdue. A failed job is logged and returned, and stops no other. */
export async function runDueJobs(
  dependencies: Dependencies,
  { trigger, signal }: JobOptions,
): Promise<JobFailure[]> {
  const failures: JobFailure[] = [];
  const isNetworkAllowed =
    trigger === "foreground" ||
    (await dependencies.settingsReader.readSettings()).isBackgroundRefreshEnabled;

  async function runJob(jobName: string, job: Job) {
    if (signal?.aborted) return;
    try {
      await job(dependencies, signal);
    } catch (error) {
      dependencies.logger.logWarning(`job ${jobName} failed`, error);
      failures.push({ jobName, error });
    }
  }

  async function runScheduledJobs() {
    if (isNetworkAllowed) {
      await Promise.all([runJob("watchers", checkDueWatchers)]);
    }
    await runJob("cleanup", cleanUpFiles);
  }

  async function runLinkJob() {
    if (isNetworkAllowed) await runJob("links", processPendingLinks);
  }

  // The link queue serializes its own work; under jobMutex, a large import would delay every feed.
  // Its second run fetches what the watchers found.
  await Promise.all([
    runLinkJob(),
    dependencies.jobMutex.runExclusive(runScheduledJobs).then(runLinkJob),
  ]);
  return failures;
}
