import { BlurTargetView } from "expo-blur";
import { type PropsWithChildren, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch } from "../../store/createStore";
import { setIsOverlayOpen } from "../../store/sessionSlice";
import { type OverlayEntry, OverlayLayer } from "./OverlayLayer";
import { type OverlayRegistry, OverlayRegistryContext } from "./Overlay";

/**
 * Draws sheets and dialogs above `children`. They are plain views, not native modals: iOS refuses
 * to present a picker or share sheet while a modal is closing, and a modal would cover toasts.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const blurTarget = useRef<View>(null);
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      showEntry: (entry) =>
        setEntries((current) =>
          current.some(({ id }) => id === entry.id)
            ? current.map((other) => (other.id === entry.id ? entry : other))
            : [...current, entry],
        ),
      closeEntry: (id) =>
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
        ),
      removeEntry: (id) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    }),
    [],
  );
  const topEntry = entries.filter((entry) => !entry.isClosing).at(-1);
  const isOpen = topEntry !== undefined;
  useEffect(() => void dispatch(setIsOverlayOpen(isOpen)), [dispatch, isOpen]);

  return (
    <OverlayRegistryContext value={registry}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
        <BlurTargetView ref={blurTarget} style={styles.fill}>
          {children}
        </BlurTargetView>
      </View>
      {entries.map((entry) => (
        <OverlayLayer
          key={entry.id}
          entry={entry}
          isTopmost={entry === topEntry}
          blurTarget={blurTarget}
          onClosed={registry.removeEntry}
        />
      ))}
    </OverlayRegistryContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
