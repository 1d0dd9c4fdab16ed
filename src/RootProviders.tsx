import { type PropsWithChildren, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { DependenciesContext } from "./hooks/useDependencies";
import { connectChanges } from "./store/connectChanges";
import { createStore } from "./store/createStore";
import type { Dependencies } from "./types/dependencies";

export function RootProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: Dependencies }>) {
  const [store] = useState(() => createStore(dependencies));
  useEffect(() => connectChanges(store, dependencies), [store, dependencies]);
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DependenciesContext>
  );
}
