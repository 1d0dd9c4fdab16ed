import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CaptureRequest } from "../types/capture";

type SessionState = {
  /** Set while the Capture sheet is open. */
  capture: CaptureRequest | null;
  /** During multi-select, the selection's action bar replaces the tab bar. */
  isSelecting: boolean;
  /** While a sheet or dialog is open, toasts move to the top of the screen. */
  isOverlayOpen: boolean;
  /** Failures of work that no tap started. Each distinct message is shown once. */
  failureMessages: string[];
};

const initialState: SessionState = {
  capture: null,
  isSelecting: false,
  isOverlayOpen: false,
  failureMessages: [],
};

/** Interface state that several screens share, and that is not persisted. */
export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    openCapture(state, action: PayloadAction<CaptureRequest>) {
      state.capture = action.payload;
    },
    closeCapture(state) {
      state.capture = null;
    },
    setIsSelecting(state, action: PayloadAction<boolean>) {
      state.isSelecting = action.payload;
    },
    setIsOverlayOpen(state, action: PayloadAction<boolean>) {
      state.isOverlayOpen = action.payload;
    },
    reportFailure(state, action: PayloadAction<string>) {
      if (!state.failureMessages.includes(action.payload))
        state.failureMessages.push(action.payload);
    },
  },
});

export const { openCapture, closeCapture, setIsSelecting, setIsOverlayOpen, reportFailure } =
  sessionSlice.actions;
