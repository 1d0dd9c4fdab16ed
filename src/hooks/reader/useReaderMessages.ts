import { useState } from "react";

import { type Footnote, parseReaderMessage } from "../../services/reader/parseReaderMessage";
import type { ImagePaths } from "../../services/reader/readerImages";
import type { ReaderLink } from "../../types/reader";
import { useAppNavigation } from "../useAppNavigation";

type MessageOptions = {
  articleId: string | undefined;
  imagePaths: ImagePaths;
  initialPosition: number;
  onPositionChange?: (position: number) => void;
};

type ScrollState = { position: number; progress: number; isToolbarHidden: boolean };

/** Turns the document's messages into the reader's state. */
export function useReaderMessages({
  articleId,
  imagePaths,
  initialPosition,
  onPositionChange,
}: MessageOptions) {
  const navigation = useAppNavigation();
  const [reported, setReported] = useState<{ articleId?: string; scroll: ScrollState }>();
  const [link, setLink] = useState<ReaderLink | null>(null);
  const [footnote, setFootnote] = useState<Footnote | null>(null);
  const [selectedText, setSelectedText] = useState("");
  const scroll =
    reported && reported.articleId === articleId
      ? reported.scroll
      : { position: initialPosition, progress: initialPosition, isToolbarHidden: false };

  function handleMessage(data: string) {
    const message = parseReaderMessage(data);
    switch (message?.type) {
      case "scroll":
        if (message.position !== scroll.position) onPositionChange?.(message.position);
        return setReported({ articleId, scroll: message });
      case "link":
        return setLink(message);
      case "footnote":
        return setFootnote(message);
      case "selection":
        return setSelectedText(message.text);
      case "image": {
        const path = Object.hasOwn(imagePaths, message.source) && imagePaths[message.source];
        if (path) navigation.navigate("ImageViewer", { path, label: message.label || "Image" });
      }
    }
  }

  return {
    scroll,
    link,
    setLink,
    footnote,
    setFootnote,
    selectedText,
    setSelectedText,
    handleMessage,
  };
}
