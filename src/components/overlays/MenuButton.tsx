import { useState } from "react";

import { IconButton } from "../IconButton";
import { type MenuOption, MenuSheet } from "./MenuSheet";

/** An ellipsis button that opens a MenuSheet about `title`. */
export function MenuButton({ title, options }: { title: string; options: (MenuOption | false)[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${title}`}
        color="textMuted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} options={options} onClose={() => setIsOpen(false)} />}
    </>
  );
}
