import { createElement, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";

import type { ReaderViewProps } from "../../src/types/adapters/webViews";
import type { ReaderHeader } from "../../src/types/reader";

/** The fields of all commands that a view has received. */
type DocumentState = {
  properties?: Record<string, string>;
  header?: ReaderHeader;
  imageUris?: Record<string, string | null>;
  html?: string;
  position?: number;
};

type MountedView = { events: Omit<ReaderViewProps, "ref">; state: DocumentState };

/** The view renders the header and the article as plain text. `reader` acts on the topmost view. */
export function createFakeReaderView() {
  const views = new Map<symbol, MountedView>();
  const commandTypes: string[] = [];
  const getView = () => [...views.values()].at(-1);

  function ReaderView({ ref, ...events }: ReaderViewProps) {
    const [key] = useState(() => Symbol());
    const [state, setState] = useState<DocumentState>({});
    useImperativeHandle(ref, () => ({
      postMessage(data) {
        const { type, ...fields } = JSON.parse(data);
        commandTypes.push(type);
        setState((previous) => ({ ...previous, ...fields }));
      },
    }));
    useEffect(() => void views.set(key, { events, state }));
    const reportLoad = useEffectEvent(events.onLoad);
    useEffect(() => {
      reportLoad();
      return () => void views.delete(key);
    }, [key]);

    const { header, html } = state;
    const lines = [header?.overline, header?.title, header?.byline, html?.replace(/<[^>]*>/g, " ")];
    const children = lines.map((line) => createElement("Text", null, line));
    return createElement("View", { "aria-label": "Article" }, ...children);
  }

  const reader = {
    commandTypes,
    getState: (): DocumentState => getView()?.state ?? {},
    sendMessage: (message: unknown) => getView()?.events.onMessage(JSON.stringify(message)),
    terminateRenderer: () => getView()?.events.onTerminate(),
  };
  return { ReaderView, reader };
}
