import { createContext, useRef } from "react";
import type { LayoutChangeEvent, ScrollView, View } from "react-native";

import { SPACE } from "../theme/tokens";

/** A text field passes its container here when it gains focus. */
export const FieldFocusContext = createContext<(field: View | null) => void>(() => {});

/** Keeps the focused field visible in a scroll view that the keyboard makes shorter. */
export function useFocusedFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View | null>(null);
  const viewportHeight = useRef(0);

  function revealField(field: View | null) {
    focusedField.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + SPACE.lg - viewportHeight.current);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const hasShrunk = nativeEvent.layout.height < viewportHeight.current;
    viewportHeight.current = nativeEvent.layout.height;
    if (hasShrunk) revealField(focusedField.current);
  }

  return { scrollRef, contentRef, revealField, handleLayout };
}
