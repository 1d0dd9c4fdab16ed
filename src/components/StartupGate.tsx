import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";

import { useOpenDatabaseQuery } from "../store/baseApi";
import { useAppSelector } from "../store/createStore";
import { FONT_ASSETS } from "../theme/fontAssets";
import { LabeledButton } from "./LabeledButton";
import { ScreenLayout } from "./ScreenLayout";
import { StatusMessage } from "./StatusMessage";

/** Keeps the splash screen until the fonts, the settings and the database are ready. */
export function StartupGate({ children }: PropsWithChildren) {
  // After a font error, the app continues with the system's fonts.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const areSettingsLoaded = useAppSelector((state) => state.settings._persist.rehydrated);
  const { isSuccess, error, refetch } = useOpenDatabaseQuery();
  const isReady =
    (areFontsLoaded || fontError !== null) &&
    areSettingsLoaded &&
    (isSuccess || error !== undefined);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!error) return children;
  return (
    <ScreenLayout>
      <StatusMessage
        icon="alert-circle-outline"
        title="Couldn't open your library"
        message={`${error.message} Nothing was changed or deleted.`}
      >
        <LabeledButton label="Retry" onPress={refetch} />
      </StatusMessage>
    </ScreenLayout>
  );
}
