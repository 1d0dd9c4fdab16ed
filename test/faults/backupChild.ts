// The entry point of the process that `createProcessRunner` starts.
import { restoreLibrary } from "../../src/services/backup/restoreLibrary";
import { describeError } from "../../src/services/describeError";
import { importFile } from "../../src/services/imports/importFile";
import { createTestDependencies } from "../createTestDependencies";
import { openNodeConnection } from "../fakes/openNodeConnection";

// The calls that begin or end a transaction, or change a file.
const KILL_POINTS = {
  connection: ["executeScript"],
  fileStore: ["copyFromUri", "movePath", "deletePath"],
  zipArchiver: ["createArchive", "extractEntries"],
};

/** Makes this process send itself SIGKILL after kill point number `killIndex`. */
function scheduleKill(dependencies, killIndex) {
  let callCount = 0;
  function addKillPoint(adapter, methodName, isKillPoint = () => true) {
    const originalMethod = adapter[methodName];
    adapter[methodName] = async (...args) => {
      const result = await originalMethod(...args);
      if (isKillPoint(...args) && callCount++ === killIndex) process.kill(process.pid, "SIGKILL");
      return result;
    };
  }
  for (const [adapterName, methodNames] of Object.entries(KILL_POINTS)) {
    methodNames.forEach((methodName) => addKillPoint(dependencies[adapterName], methodName));
  }
  addKillPoint(dependencies.connection, "runStatement", (sql) => /(INTO|FROM) items\b/.test(sql));
}

async function runOperation(options) {
  const { operationName, file, databasePath, storageDirectory, killIndex, availableBytes } =
    options;
  const connection = openNodeConnection(databasePath);
  const dependencies = createTestDependencies({ connection, storageDirectory });
  dependencies.fileStore.getAvailableBytes = async () => availableBytes ?? null;
  // With a tiny page cache, uncommitted pages reach the disk, as they do in a large import.
  await dependencies.database.runStatement("PRAGMA cache_size = 1");
  scheduleKill(dependencies, killIndex);
  if (operationName === "restore") await restoreLibrary(dependencies, { file });
  else await importFile(dependencies, file);
}

runOperation(JSON.parse(process.argv[2])).catch((error) => {
  console.log(describeError(error));
  process.exitCode = 1;
});
