import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { ScreenParamList } from "../types/navigation";

/** Inside a sheet's content and outside any screen, only `navigate` and `goBack` exist. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<ScreenParamList>>();
}
