import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { StartupGate } from "./src/components/StartupGate";
import { AppShell } from "./src/navigation/AppShell";
import { RootProviders } from "./src/RootProviders";
import type { Dependencies } from "./src/types/dependencies";

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: Dependencies }) {
  return (
    <RootProviders dependencies={dependencies}>
      <StatusBar style="auto" />
      <StartupGate>
        <ErrorBoundary logger={dependencies.logger}>
          <AppShell />
        </ErrorBoundary>
      </StartupGate>
    </RootProviders>
  );
}
