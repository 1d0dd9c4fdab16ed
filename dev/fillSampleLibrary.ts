import { saveCapture } from "../src/services/capture/saveCapture";
import { createCollection } from "../src/services/collections/collections";
import { followFeed } from "../src/services/feeds/subscriptions";
import { setFavorite } from "../src/services/items/bulkActions";
import { runDueJobs } from "../src/services/jobs/runDueJobs";
import { addWatcher } from "../src/services/watchers/watchers";
import type { CaptureContent } from "../src/types/capture";
import type { Dependencies } from "../src/types/dependencies";
import { SAMPLE_SITES } from "./sampleSite/content";
import { drawIllustration } from "./sampleSite/illustrations";
import { toExternalFile } from "./standIns/mediaPicker";

const PACKING_LIST =
  "- Passport and tickets\n- Charger\n- **Earplugs**\n- Two books\n\n## To buy\n\nSupper, at the station.";

export async function fillSampleLibrary(dependencies: Dependencies): Promise<void> {
  const travel = await createCollection(dependencies, { name: "Spring trip", color: "#4A7FAB" });
  const kitchen = await createCollection(dependencies, { name: "Kitchen", color: "#BC6F45" });
  const reading = await createCollection(dependencies, { name: "Reading", color: "#628A55" });

  function saveSample(content: CaptureContent, tagNames: string[] = [], collectionId?: string) {
    return saveCapture(dependencies, content, { tagNames, collectionId });
  }

  await saveSample(
    createFileContent("Sleeper booking.txt", "Carriage 12, berth 41", "text/plain"),
    [],
    travel.id,
  );
  await saveSample({ kind: "link", url: "slowroutes.example/crossing-video" }, ["travel"]);
  await saveSample(
    createFileContent("View from the pass.svg", drawIllustration("mountains"), "image/svg+xml"),
  );
  await saveSample({ kind: "link", url: "fieldnotes.example/swifts" }, ["nature"], reading.id);
  await saveSample({ kind: "note", title: "Packing list", body: PACKING_LIST }, [], travel.id);
  await saveSample(
    { kind: "link", url: "smallkitchen.example/slow-bread" },
    ["recipes", "weekend"],
    kitchen.id,
  );
  await saveSample(
    {
      kind: "quote",
      body: "A cancelled sailing is not a failure of the plan.",
      source: "Slow Routes",
      url: "slowroutes.example/ferries",
    },
    [],
    reading.id,
  );
  const nightTrain = await saveSample(
    { kind: "link", url: "slowroutes.example/night-train" },
    ["travel"],
    travel.id,
  );
  await setFavorite(dependencies, [nightTrain.itemId], true);

  for (const { host } of SAMPLE_SITES)
    await followFeed(dependencies, { feedUrl: `https://${host}/feed` });
  await addWatcher(dependencies, {
    url: "fieldnotes.example/notices",
    filter: "notice-",
    intervalHours: 24,
    collectionId: reading.id,
  });
  await runDueJobs(dependencies, { trigger: "foreground" });
}

function createFileContent(name: string, content: string, type: string): CaptureContent {
  return { kind: "files", files: [toExternalFile(new File([content], name, { type }))] };
}
