import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { BackupTaskProvider } from "../components/backup/BackupTaskProvider";
import { CaptureHost } from "../components/capture/CaptureHost";
import { OverlayProvider } from "../components/overlays/OverlayProvider";
import { ToastProvider } from "../components/overlays/ToastProvider";
import { useDueJobs } from "../hooks/useDueJobs";
import { useFailureToasts } from "../hooks/useFailureToasts";
import { useTheme } from "../theme/useTheme";
import { AppNavigator } from "./AppNavigator";

/** The navigator, with everything that is shown above it or runs beside it. */
export function AppShell() {
  const { name, colors } = useTheme();
  const baseTheme = name === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <ToastProvider>
        <OverlayProvider>
          <ShellContent />
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

function ShellContent() {
  useDueJobs();
  useFailureToasts();
  return (
    <BackupTaskProvider>
      <AppNavigator />
      <CaptureHost />
    </BackupTaskProvider>
  );
}
