import { createContext, type RefObject, useCallback, useRef } from "react";
import type { LayoutChangeEvent, ScrollView, View } from "react-native";

import { SPACE } from "../theme/tokens";

type FieldRef = RefObject<View | null>;

/** A text field passes its container here when it gains focus or shows an error. */
export const FieldFocusContext = createContext<(fieldRef: FieldRef) => void>(() => {});

/** Keeps the focused field visible in a scroll view that the keyboard makes shorter. */
export function useFocusedFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeField = useRef<FieldRef | null>(null);
  const viewportHeight = useRef(0);

  const revealField = useCallback((fieldRef: FieldRef) => {
    activeField.current = fieldRef;
    if (!contentRef.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + SPACE.lg - viewportHeight.current);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const hasShrunk = nativeEvent.layout.height < viewportHeight.current;
    viewportHeight.current = nativeEvent.layout.height;
    if (hasShrunk && activeField.current) revealField(activeField.current);
  }

  return { scrollRef, contentRef, revealField, handleLayout };
}
