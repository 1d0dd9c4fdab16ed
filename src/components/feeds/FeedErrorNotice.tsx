import { useFeedRefresh } from "../../hooks/feeds/useFeedRefresh";
import { LabeledButton } from "../LabeledButton";
import { Notice } from "../Notice";

export function FeedErrorNotice({ feedId, message }: { feedId: string; message: string }) {
  const { progress, refreshScope } = useFeedRefresh({ feedId });
  return (
    <Notice message={message} isError>
      <LabeledButton
        label="Retry"
        variant="plain"
        isCompact
        isBusy={progress !== null}
        onPress={refreshScope}
      />
    </Notice>
  );
}
