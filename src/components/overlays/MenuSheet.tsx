import { ListRow, type ListRowProps } from "../ListRow";
import { BottomSheet } from "./BottomSheet";

export type MenuOption = ListRowProps & { onPress: () => void };

type MenuSheetProps = { title: string; options: (MenuOption | false)[]; onClose: () => void };

/** A list of actions or choices. Pressing one calls `onClose` and then its `onPress`. */
export function MenuSheet({ title, options, onClose }: MenuSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose} isPadded={false}>
      {options
        .filter((option) => option !== false)
        .map((option, index) => (
          <ListRow
            key={index}
            {...option}
            onPress={() => {
              onClose();
              option.onPress();
            }}
          />
        ))}
    </BottomSheet>
  );
}
