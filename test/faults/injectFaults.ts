import { createTestDependencies } from "../createTestDependencies";
import { expectConsistentLibrary } from "./libraryIntegrity";

const FAULTY_METHODS = {
  connection: ["executeScript", "runStatement", "getRows"],
  fileStore: [
    "writeBytes",
    "appendBytes",
    "readBytes",
    "copyFromUri",
    "movePath",
    "deletePath",
    "listNames",
    "getInfo",
  ],
  zipArchiver: ["createArchive", "listEntries", "extractEntries"],
};

/**
 * Runs `runOperation` once for each of its database and file calls, with that call failing, and once
 * more without a fault. After each run it reopens the library, checks its consistency and calls
 * `verifyLibrary`. `isConfirmed` tells whether the operation resolved. Returns the number of faults.
 */
export async function runWithEachFault({ prepareLibrary, runOperation, verifyLibrary }) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const dependencies = createTestDependencies();
    await dependencies.database.open();
    const fixture = await prepareLibrary(dependencies);
    const fault = injectFault(dependencies, faultIndex);

    const [outcome] = await Promise.allSettled([runOperation(dependencies, fixture)]);
    await dependencies.linkQueue.waitUntilIdle();
    const wasInjected = fault.callCount > faultIndex;
    fault.isEnabled = false;
    if (!wasInjected && outcome.status === "rejected") throw outcome.reason;

    const reopened = createTestDependencies(dependencies);
    await expectConsistentLibrary(reopened);
    await verifyLibrary(reopened, { fixture, isConfirmed: outcome.status === "fulfilled" });
    if (!wasInjected) return faultIndex;
  }
}

function injectFault(dependencies, faultIndex) {
  const fault = { isEnabled: true, callCount: 0 };
  for (const [adapterName, methodNames] of Object.entries(FAULTY_METHODS)) {
    for (const methodName of methodNames) {
      const originalMethod = dependencies[adapterName][methodName];
      dependencies[adapterName][methodName] = async (...args) => {
        if (fault.isEnabled && fault.callCount++ === faultIndex) {
          throw new Error(`injected fault ${faultIndex} in ${adapterName}.${methodName}`);
        }
        return originalMethod(...args);
      };
    }
  }
  return fault;
}
