import { useEffect, useImperativeHandle, useRef } from "react";

import type { ReaderViewProps } from "../../../src/types/adapters/webViews";

export function FrameReaderView({ ref, uri, onLoad, onMessage }: ReaderViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const bridge = useRef({ postMessage: onMessage });
  useEffect(() => {
    bridge.current.postMessage = onMessage;
  });
  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data),
  }));

  function handleLoad() {
    Object.assign(frameRef.current?.contentWindow ?? {}, { ReactNativeWebView: bridge.current });
    onLoad();
  }

  return (
    <iframe
      ref={frameRef}
      title="Article"
      src={uri}
      onLoad={handleLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
