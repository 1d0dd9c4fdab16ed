import { GENERIC_MIME_TYPE } from "../../services/files/mediaTypes";
import { deleteItems } from "../../services/items/bulkActions";
import { getShareText } from "../../services/items/getShareText";
import { refetchLink } from "../../services/links/updateSavedCopy";
import { truncateText } from "../../services/text";
import type { Item } from "../../types/items";
import { useAppNavigation } from "../useAppNavigation";
import { useAsyncAction } from "../useAsyncAction";
import { useConfirmation } from "../useConfirmation";
import { useDependencies } from "../useDependencies";
import { useToast } from "../useToast";

const MAX_DIALOG_TITLE_LENGTH = 60;

export function useItemActions(item: Item) {
  const dependencies = useDependencies();
  const { externalApps, fileStore, clipboard } = dependencies;
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const url = item.url ?? "";
  const fileUri = item.mediaPath ? fileStore.getUri(item.mediaPath) : "";
  const mimeType = item.mimeType ?? GENERIC_MIME_TYPE;
  const shareText = getShareText(item);

  const [openFile] = useAsyncAction(() => externalApps.openFile(fileUri, mimeType));
  const [openExternally] = useAsyncAction(() => externalApps.openUrl(url));
  const [shareItem] = useAsyncAction(() =>
    shareText ? externalApps.shareText(shareText) : externalApps.shareFile(fileUri, mimeType),
  );
  const [copyText] = useAsyncAction(async () => {
    await clipboard.writeText(shareText ?? "");
    showToast({ message: "Copied" });
  });
  const [fetchAgain, isFetching] = useAsyncAction(async () => {
    await refetchLink(dependencies, item.id);
    showToast({ message: "Saved copy updated" });
  });
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete “${truncateText(item.title, MAX_DIALOG_TITLE_LENGTH)}”?`,
      message: "This can't be undone.",
      confirmLabel: "Delete",
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteItems(dependencies, [item.id]);
  });

  return {
    openBrowser: () =>
      navigation.navigate("Browser", { url, itemId: item.type === "link" ? item.id : undefined }),
    openFile,
    openExternally,
    shareItem,
    copyText: shareText ? copyText : undefined,
    fetchAgain,
    isFetching,
    confirmDeletion,
  };
}
