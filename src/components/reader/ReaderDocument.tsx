import { useState } from "react";

import { useReaderCommands } from "../../hooks/reader/useReaderCommands";
import { useDependencies } from "../../hooks/useDependencies";
import { useRendererRecovery } from "../../hooks/useRendererRecovery";
import type { ImagePaths } from "../../services/reader/readerImages";
import { useGetReaderDocumentUriQuery } from "../../store/readerApi";
import type { ImageStorage, ReaderArticle, ReaderInsets } from "../../types/reader";
import { LabeledButton } from "../LabeledButton";
import { StatusMessage } from "../StatusMessage";

type ReaderDocumentProps = {
  article: ReaderArticle;
  imageStorage: ImageStorage;
  imagePaths: ImagePaths;
  insets: ReaderInsets;
  position: number;
  hasSelection: boolean;
  onMessage: (data: string) => void;
};

export function ReaderDocument({ imageStorage, onMessage, ...state }: ReaderDocumentProps) {
  const { ReaderView } = useDependencies().webViews;
  const { data: uri, error, isFetching, refetch } = useGetReaderDocumentUriQuery(imageStorage);
  const [hasFailed, setHasFailed] = useState(false);
  const { viewKey, handleTermination } = useRendererRecovery(() => setHasFailed(true));
  const { viewRef, handleLoad } = useReaderCommands(state);

  if (isFetching) return null;
  if (!uri || error || hasFailed) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title="Couldn't show the article"
        message={error?.message}
      >
        <LabeledButton label="Retry" onPress={() => refetch().then(() => setHasFailed(false))} />
      </StatusMessage>
    );
  }
  return (
    <ReaderView
      key={viewKey}
      ref={viewRef}
      uri={uri}
      onLoad={handleLoad}
      onMessage={onMessage}
      onError={() => setHasFailed(true)}
      onTerminate={handleTermination}
    />
  );
}
