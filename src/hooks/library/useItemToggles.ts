import type { SwipeAction } from "../../components/SwipeRow";
import { setFavorite, setRead } from "../../services/items/bulkActions";
import { retryLink } from "../../services/links/updateSavedCopy";
import type { ItemSummary } from "../../types/items";
import { useDependencies } from "../useDependencies";
import { useErrorReporter } from "../useErrorReporter";

/** The one-tap actions that a list row and the detail screen share. Only a link has `readAction`. */
export function useItemToggles({ id, type, favorite, readAt }: ItemSummary) {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const favoriteAction: SwipeAction = {
    icon: favorite ? "heart" : "heart-outline",
    label: favorite ? "Unfavorite" : "Favorite",
    onTrigger: () => setFavorite(dependencies, [id], !favorite).catch(reportError),
  };
  const readAction: SwipeAction = {
    icon: readAt === null ? "checkmark-circle-outline" : "ellipse-outline",
    label: readAt === null ? "Mark read" : "Mark unread",
    onTrigger: () => setRead(dependencies, [id], readAt === null).catch(reportError),
  };
  return {
    favoriteAction,
    readAction: type === "link" ? readAction : undefined,
    retryFetch: () => retryLink(dependencies, id).catch(reportError),
  };
}
