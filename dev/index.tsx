import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { App } from "../App";
import { createDependencies } from "../src/services/createDependencies";
import { createPreviewControls, fillSampleLibraryOnce } from "./previewControls";
import { PreviewFrame } from "./PreviewFrame";
import { createPreviewAdapters } from "./standIns/createPreviewAdapters";
import { suppressClickAfterDrag } from "./suppressClickAfterDrag";

// "/" shows the frame, whose iframe loads "/?app". With "&empty", the first start adds no samples.
const parameters = new URLSearchParams(location.search);

async function startApp() {
  const dependencies = createDependencies(await createPreviewAdapters());
  await fillSampleLibraryOnce(dependencies, !parameters.has("empty"));
  window.previewControls = createPreviewControls(dependencies);
  suppressClickAfterDrag();
  registerRootComponent(() => <App dependencies={dependencies} />);
}

if (parameters.has("app")) void startApp();
else registerRootComponent(PreviewFrame);
