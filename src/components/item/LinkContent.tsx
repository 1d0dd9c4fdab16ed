import { useFetchPriority } from "../../hooks/library/useFetchPriority";
import { useItemActions } from "../../hooks/library/useItemActions";
import { useItemToggles } from "../../hooks/library/useItemToggles";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { ItemDetail } from "../../types/items";
import { LabeledButton } from "../LabeledButton";
import { Column } from "../Flex";
import { isPartlyRead } from "../library/itemPresentation";
import { Notice } from "../Notice";
import { Typography } from "../Typography";

export function LinkContent({ item }: { item: ItemDetail }) {
  const navigation = useAppNavigation();
  const { openFile, openBrowser } = useItemActions(item);
  useFetchPriority(item);
  const hasArticle = item.wordCount !== null;
  const hasFile = item.mediaPath !== null;
  return (
    <Column gap="lg">
      {item.excerpt ? (
        <Typography variant="reading" color="textMuted" numberOfLines={3}>
          {item.excerpt}
        </Typography>
      ) : null}
      <FetchNotice item={item} />
      <Column gap="sm">
        {(hasArticle || (item.extractStatus !== "ok" && !hasFile)) && (
          <LabeledButton
            label={isPartlyRead(item) ? "Continue reading" : "Read"}
            icon="book-outline"
            variant={hasArticle ? "filled" : "tonal"}
            onPress={() => navigation.navigate("Reader", { itemId: item.id })}
          />
        )}
        {hasFile && (
          <LabeledButton label="Open saved copy" icon="document-outline" onPress={openFile} />
        )}
        <LabeledButton
          label="Open in browser"
          icon="globe-outline"
          variant={hasArticle || hasFile ? "tonal" : "filled"}
          onPress={openBrowser}
        />
      </Column>
    </Column>
  );
}

function FetchNotice({ item }: { item: ItemDetail }) {
  const isOnline = useIsOnline();
  const { retryFetch } = useItemToggles(item);
  const { extractStatus, lastError } = item;
  const subject = item.fetchedAt === null ? "page" : "images";
  if (extractStatus === "ok") {
    if (item.wordCount !== null || item.mediaPath !== null) return null;
    return <Notice message="This page has no article text to read offline." />;
  }
  if (extractStatus === "pending" && !isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={`You're offline. Tuckleaf saves the ${subject} when you reconnect.`}
      />
    );
  }
  if (extractStatus === "pending" && !lastError) {
    return <Notice icon="cloud-download-outline" message={`Saving the ${subject}…`} />;
  }
  const hasFailed = extractStatus === "failed";
  const message = hasFailed
    ? `Couldn't save the ${subject}. ${lastError ?? ""}`
    : `${lastError} Tuckleaf will try again shortly.`;
  return (
    <Notice message={message} isError={hasFailed}>
      <LabeledButton label="Retry" variant="plain" isCompact onPress={retryFetch} />
    </Notice>
  );
}
