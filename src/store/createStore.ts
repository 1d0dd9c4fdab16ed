import { configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { persistReducer, persistStore } from "redux-persist";

import { SETTINGS_KEY } from "../services/settings/createSettingsReader";
import type { Dependencies } from "../types/dependencies";
import { baseApi } from "./baseApi";
import { reportFailure, sessionSlice } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";

export function createStore(dependencies: Dependencies) {
  const persistConfig = {
    key: SETTINGS_KEY,
    storage: dependencies.settingsStorage,
    // After a timeout, redux-persist would overwrite the stored settings with the defaults.
    timeout: 0,
    writeFailHandler(error: Error): void {
      dependencies.logger.logWarning("settingsStorage.setItem failed", error);
      store.dispatch(reportFailure("Couldn't save your settings. Check this phone's free space."));
    },
  };
  const settingsReducer = persistReducer(persistConfig, settingsSlice.reducer);
  const store = configureStore({
    reducer: {
      settings: settingsReducer,
      session: sessionSlice.reducer,
      [baseApi.reducerPath]: baseApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk every loaded page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  persistStore(store);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore["getState"]>>();
