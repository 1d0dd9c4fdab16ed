import { ITEM_TYPES, type ItemType } from "../../types/items";
import type { LibraryFilter } from "../../types/library";
import { Chip, ChipRow } from "../Chip";
import { ITEM_TYPE_DISPLAY } from "./itemPresentation";

export function isFilterActive(filter: LibraryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/** Unread, Favorites and one type can be combined. */
export function FilterChips({
  filter,
  onChange,
}: {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}) {
  const { isUnread = false, isFavorite = false } = filter;
  return (
    <ChipRow>
      <Chip label="All" isSelected={!isFilterActive(filter)} onPress={() => onChange({})} />
      <Chip
        label="Unread"
        isSelected={isUnread}
        onPress={() => onChange({ ...filter, isUnread: !isUnread })}
      />
      <Chip
        label="Favorites"
        isSelected={isFavorite}
        onPress={() => onChange({ ...filter, isFavorite: !isFavorite })}
      />
      <TypeChips value={filter.type} onChange={(type) => onChange({ ...filter, type })} />
    </ChipRow>
  );
}

export function TypeChips({
  value,
  onChange,
}: {
  value: ItemType | undefined;
  onChange: (type: ItemType | undefined) => void;
}) {
  return ITEM_TYPES.map((type) => (
    <Chip
      key={type}
      label={ITEM_TYPE_DISPLAY[type].plural}
      isSelected={type === value}
      onPress={() => onChange(type === value ? undefined : type)}
    />
  ));
}
