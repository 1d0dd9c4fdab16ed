import type { Dependencies } from "../../types/dependencies";
import { runAutomaticBackup } from "../backup/runAutomaticBackup";
import { pruneFeedArticles } from "../feeds/pruneFeedArticles";
import { refreshDueFeeds } from "../feeds/refreshFeeds";
import { cleanUpFiles } from "../files/cleanUpFiles";
import { processPendingLinks } from "../links/processPendingLinks";
import { checkDueWatchers } from "../watchers/checkWatcher";

type Job = (dependencies: Dependencies, signal?: AbortSignal) => Promise<unknown>;

export type JobOptions = { trigger: "foreground" | "background"; signal?: AbortSignal };

/** `title` names the job in the user's words. */
export type JobFailure = { title: string; error: unknown };

/** Performs everything that is overdue. A failed job is logged and returned, and stops no other. */
export async function runDueJobs(
  dependencies: Dependencies,
  { trigger, signal }: JobOptions,
): Promise<JobFailure[]> {
  const failures: JobFailure[] = [];
  const isNetworkAllowed =
    trigger === "foreground" ||
    (await dependencies.settingsReader.readSettings()).isBackgroundRefreshEnabled;

  async function runJob(title: string, job: Job) {
    if (signal?.aborted) return;
    try {
      await job(dependencies, signal);
    } catch (error) {
      dependencies.logger.logWarning(`job "${title}" failed`, error);
      failures.push({ title, error });
    }
  }

  async function runScheduledJobs() {
    if (isNetworkAllowed) {
      await Promise.all([
        runJob("Refreshing feeds", refreshDueFeeds),
        runJob("Checking watchers", checkDueWatchers),
      ]);
    }
    await runJob("Removing old feed articles", pruneFeedArticles);
    await runJob("The automatic backup", runAutomaticBackup);
    await runJob("Removing temporary files", cleanUpFiles);
  }

  async function runLinkJob() {
    if (isNetworkAllowed) await runJob("Saving pages", processPendingLinks);
  }

  // The link queue serializes its own work; under jobMutex, a large import would delay every feed.
  // Its second run fetches what the watchers found.
  await Promise.all([
    runLinkJob(),
    dependencies.jobMutex.runExclusive(runScheduledJobs).then(runLinkJob),
  ]);
  return failures;
}
