import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

import { createAppearance } from "../../services/reader/createAppearance";
import { createReaderHeader } from "../../services/reader/createReaderHeader";
import type { ImagePaths } from "../../services/reader/readerImages";
import { useTheme } from "../../theme/useTheme";
import type { ReaderViewHandle } from "../../types/adapters/webViews";
import type { ReaderArticle, ReaderCommand, ReaderInsets } from "../../types/reader";
import { useDependencies } from "../useDependencies";
import { useSetting } from "../useSetting";

type DocumentState = {
  article: ReaderArticle;
  imagePaths: ImagePaths;
  insets: ReaderInsets;
  position: number;
  hasSelection: boolean;
};

/** Sends each part of `state` to the document when it changes, and all of them after each load. */
export function useReaderCommands({
  article,
  imagePaths,
  insets,
  position,
  hasSelection,
}: DocumentState) {
  const { fileStore } = useDependencies();
  const [settings] = useSetting("reader");
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const viewRef = useRef<ReaderViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  // As strings, these two are compared by value.
  const appearanceData = encodeCommand({
    type: "setAppearance",
    properties: createAppearance(settings, { theme, fontScale, insets }),
  });
  const headerData = encodeCommand({ type: "setHeader", header: createReaderHeader(article) });

  const postData = useEffectEvent((data: string) => {
    if (loadCount > 0) viewRef.current?.postMessage(data);
  });
  const postContent = useEffectEvent((articleId: string, html: string) => {
    if (loadCount > 0) postData(encodeCommand({ type: "setContent", articleId, html, position }));
  });

  useEffect(() => postData(appearanceData), [loadCount, appearanceData]);
  useEffect(() => postData(headerData), [loadCount, headerData]);
  useEffect(() => {
    const entries = Object.entries(imagePaths).map(([source, path]) => [
      source,
      path && fileStore.getUri(path),
    ]);
    postData(encodeCommand({ type: "setImages", imageUris: Object.fromEntries(entries) }));
  }, [loadCount, imagePaths, fileStore]);
  useEffect(() => postContent(article.id, article.html), [loadCount, article.id, article.html]);
  useEffect(() => {
    if (!hasSelection) postData(encodeCommand({ type: "clearSelection" }));
  }, [hasSelection]);

  return { viewRef, handleLoad: () => setLoadCount((count) => count + 1) };
}

function encodeCommand(command: ReaderCommand): string {
  return JSON.stringify(command);
}
