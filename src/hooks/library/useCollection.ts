import { useListCollectionsQuery } from "../../store/libraryApi";
import type { CollectionWithCount } from "../../types/items";

export function useCollection(collectionId: string | null): CollectionWithCount | undefined {
  return useListCollectionsQuery().data?.find(({ id }) => id === collectionId);
}
