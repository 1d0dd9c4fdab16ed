// The entry point of the process that limits.test.ts starts. It prints what the user would see.
import { createHttpFetcher } from "../../src/platform/createHttpFetcher";
import { saveCapture } from "../../src/services/capture/saveCapture";
import { describeError } from "../../src/services/describeError";
import { pickAndImportOpml } from "../../src/services/feeds/importOpml";
import { followFeed } from "../../src/services/feeds/subscriptions";
import { downloadImage } from "../../src/services/links/downloadImage";
import { downloadLink } from "../../src/services/links/downloadLink";
import { createTestDependencies } from "../createTestDependencies";

const { inputKind, url, file } = JSON.parse(process.argv[2]);
const dependencies = { ...createTestDependencies(), httpFetcher: createHttpFetcher(fetch) };
dependencies.mediaPicker.nextFiles = [file];

const OPERATIONS = {
  page: () => downloadLink(dependencies, url),
  feed: () => followFeed(dependencies, { feedUrl: url }),
  image: async () => (await downloadImage(dependencies, url)).image,
  capture: () => saveCapture(dependencies, { kind: "files", files: [file] }),
  opml: () => pickAndImportOpml(dependencies),
};

OPERATIONS[inputKind]()
  .then((result) => (result ? "accepted" : "skipped"), describeError)
  .then(console.log);
