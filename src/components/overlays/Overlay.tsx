import { createContext, type PropsWithChildren, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";

import { useRequiredContext } from "../../hooks/useRequiredContext";
import { useTheme } from "../../theme/useTheme";
import type { OverlayEntry } from "./OverlayLayer";

export type OverlayRegistry = {
  showEntry: (entry: OverlayEntry) => void;
  /** Starts the exit animation. */
  closeEntry: (id: string) => void;
  removeEntry: (id: string) => void;
};

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

/** Shows `children` in the OverlayHost while mounted. The scrim and Android's back call `onClose`. */
export function Overlay({
  onClose,
  hasScrim = true,
  children,
}: PropsWithChildren<{ onClose: () => void; hasScrim?: boolean }>) {
  const { showEntry, closeEntry } = useRequiredContext(OverlayRegistryContext, "OverlayHost");
  const id = useId();
  const themeName = useTheme().name;

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeEntry(id);
    };
  }, [closeEntry, id]);

  useLayoutEffect(() => {
    showEntry({ id, content: children, onClose, hasScrim, themeName, isClosing: false });
  }, [showEntry, id, children, onClose, hasScrim, themeName]);

  return null;
}
