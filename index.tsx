import { registerRootComponent } from "expo";
import { fetch } from "expo/fetch";

import { App } from "./App";
import { createPhoneAdapters } from "./src/platform/createPhoneAdapters";
import { createPhoneExtractor } from "./src/platform/extraction/createPhoneExtractor";
import { deleteAbandonedFiles } from "./src/platform/files/deleteAbandonedFiles";
import { defineBackgroundTask } from "./src/platform/system/backgroundTask";
import { phoneWebViews } from "./src/platform/webViews/phoneWebViews";
import { createDependencies } from "./src/services/createDependencies";
import { runDueJobs } from "./src/services/jobs/runDueJobs";

const adapters = createPhoneAdapters(fetch);
const { articleExtractor, ExtractorHost } = createPhoneExtractor(adapters.logger);
const dependencies = createDependencies({ ...adapters, articleExtractor, webViews: phoneWebViews });

function PhoneRoot() {
  return (
    <>
      <App dependencies={dependencies} />
      <ExtractorHost />
    </>
  );
}

defineBackgroundTask(
  (signal) => runDueJobs(dependencies, { trigger: "background", signal }),
  adapters.logger,
);
deleteAbandonedFiles(adapters.logger, adapters.getNow());
registerRootComponent(PhoneRoot);
