import { useState } from "react";

import { useListCollectionsQuery } from "../../store/libraryApi";
import type { SearchFilter } from "../../types/search";
import { Chip, ChipRow } from "../Chip";
import { ColorDot } from "../collections/ColorDot";
import { TypeChips } from "../library/FilterChips";
import { MenuSheet } from "../overlays/MenuSheet";

const ALL_COLLECTIONS = "All collections";

export function SearchFilters({
  filter,
  onChange,
}: {
  filter: SearchFilter;
  onChange: (filter: SearchFilter) => void;
}) {
  const { data: collections = [] } = useListCollectionsQuery();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selected = collections.find(({ id }) => id === filter.collectionId);
  return (
    <ChipRow>
      {collections.length > 0 && (
        <Chip
          label={selected?.name ?? ALL_COLLECTIONS}
          trailingIcon="chevron-down"
          isSelected={Boolean(selected)}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <TypeChips value={filter.type} onChange={(type) => onChange({ ...filter, type })} />
      {isMenuOpen && (
        <MenuSheet
          title="Search in"
          options={[undefined, ...collections].map((collection) => ({
            title: collection?.name ?? ALL_COLLECTIONS,
            leading: <ColorDot color={collection?.color} />,
            isChecked: collection === selected,
            onPress: () => onChange({ ...filter, collectionId: collection?.id }),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ChipRow>
  );
}
