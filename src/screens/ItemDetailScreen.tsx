import { IconButton } from "../components/IconButton";
import { ItemContent } from "../components/item/ItemContent";
import { ItemHeading } from "../components/item/ItemHeading";
import { ItemLoader } from "../components/item/ItemLoader";
import { ItemOrganization } from "../components/item/ItemOrganization";
import { ListRow } from "../components/ListRow";
import { RowGroup } from "../components/RowGroup";
import { ScrollBody } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";
import { useItemActions } from "../hooks/library/useItemActions";
import { useItemToggles } from "../hooks/library/useItemToggles";
import { useAppNavigation } from "../hooks/useAppNavigation";
import type { ItemDetail } from "../types/items";
import type { RouteProps } from "../types/navigation";

export function ItemDetailScreen({ route }: RouteProps<"ItemDetail">) {
  return (
    <ItemLoader itemId={route.params.itemId} renderItem={(item) => <LoadedDetail item={item} />} />
  );
}

function LoadedDetail({ item }: { item: ItemDetail }) {
  const navigation = useAppNavigation();
  const actions = useItemActions(item);
  const { favoriteAction, readAction } = useItemToggles(item);
  const isLink = item.type === "link";
  return (
    <>
      <TitleBar hasBackButton>
        <IconButton
          icon={favoriteAction.icon}
          label={favoriteAction.label}
          color={item.favorite ? "danger" : "primary"}
          onPress={favoriteAction.onTrigger}
        />
        <IconButton icon="share-outline" label="Share" onPress={actions.shareItem} />
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate("EditItem", { itemId: item.id })}
        />
      </TitleBar>
      <ScrollBody>
        <ItemHeading item={item} />
        <ItemContent item={item} />
        <ItemOrganization item={item} />
        <RowGroup>
          {readAction && (
            <ListRow
              title={readAction.label}
              icon={readAction.icon}
              onPress={readAction.onTrigger}
            />
          )}
          {item.url !== null && (
            <ListRow title="Open externally" icon="open-outline" onPress={actions.openExternally} />
          )}
          {actions.copyText && (
            <ListRow
              title={isLink ? "Copy link" : "Copy text"}
              icon="copy-outline"
              onPress={actions.copyText}
            />
          )}
          {item.extractStatus === "ok" && (
            <ListRow
              title={actions.isFetching ? "Fetching…" : "Fetch again"}
              icon="refresh-outline"
              isDisabled={actions.isFetching}
              onPress={actions.fetchAgain}
            />
          )}
          <ListRow
            title="Delete"
            icon="trash-outline"
            color="danger"
            onPress={actions.confirmDeletion}
          />
        </RowGroup>
      </ScrollBody>
    </>
  );
}
