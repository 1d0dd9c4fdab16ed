import { useState } from "react";

import { useSetting } from "../../hooks/useSetting";
import { LIBRARY_SORTS, type LibrarySort } from "../../types/library";
import { IconButton } from "../IconButton";
import { MenuSheet } from "../overlays/MenuSheet";

const SORT_LABELS: Record<LibrarySort, string> = {
  newest: "Date added, newest first",
  oldest: "Date added, oldest first",
  titleAscending: "Title, A to Z",
  titleDescending: "Title, Z to A",
};

export function ViewControls() {
  const [view, setView] = useSetting("libraryView");
  const [sort, setSort] = useSetting("librarySort");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const otherView = view === "grid" ? "list" : "grid";
  return (
    <>
      <IconButton icon="swap-vertical-outline" label="Sort" onPress={() => setIsMenuOpen(true)} />
      <IconButton
        icon={`${otherView}-outline`}
        label={`Show as ${otherView}`}
        onPress={() => setView(otherView)}
      />
      {isMenuOpen && (
        <MenuSheet
          title="Sort by"
          options={LIBRARY_SORTS.map((value) => ({
            title: SORT_LABELS[value],
            isChecked: value === sort,
            onPress: () => setSort(value),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
