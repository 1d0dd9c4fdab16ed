import { useRef, useState } from "react";

import { SAMPLE_SITE_PATH } from "./previewUrls";
import { chooseFiles } from "./standIns/mediaPicker";

const SHARED_TEXT = "Tide tables https://slowroutes.example/tide-tables";

/** The app in a phone-sized iframe, so that window dimensions are the phone's, beside its controls. */
export function PreviewFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isOffline, setIsOffline] = useState(false);
  const getControls = () => frameRef.current?.contentWindow?.previewControls;

  function toggleOffline() {
    getControls()?.setOnline(isOffline);
    setIsOffline(!isOffline);
  }

  async function shareFiles() {
    const files = await chooseFiles("*/*", true);
    if (files.length > 0) await getControls()?.shareFiles(files);
  }

  return (
    <div className="preview">
      <iframe ref={frameRef} title="Tuckleaf" src="/?app" onLoad={() => setIsOffline(false)} />
      <aside>
        <h1>Tuckleaf preview</h1>
        <label>
          <input type="checkbox" checked={isOffline} onChange={toggleOffline} /> Airplane mode
        </label>
        <a href={SAMPLE_SITE_PATH} target="_blank" rel="noreferrer">
          Sample addresses to try
        </a>
        <h2>From another app</h2>
        <button onClick={() => getControls()?.shareText(SHARED_TEXT)}>Share a link</button>
        <button onClick={shareFiles}>Share files</button>
        <h2>Data</h2>
        <button onClick={() => getControls()?.resetLibrary(false)}>Reset to empty</button>
        <button onClick={() => getControls()?.resetLibrary(true)}>
          Reset to the sample library
        </button>
      </aside>
    </div>
  );
}
