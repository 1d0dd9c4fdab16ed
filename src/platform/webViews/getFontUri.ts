import { Asset } from "expo-asset";

import { FONT_ASSETS } from "../../theme/fontAssets";
import type { ReaderFontName } from "../../types/adapters/webViews";

const FONT_MODULES: Record<ReaderFontName, number> = {
  sans: FONT_ASSETS.Inter_400Regular,
  sansBold: FONT_ASSETS.Inter_600SemiBold,
  serif: FONT_ASSETS.Literata_400Regular,
  serifItalic: FONT_ASSETS.Literata_400Regular_Italic,
  serifBold: FONT_ASSETS.Literata_600SemiBold,
};

/** In a release build, `downloadAsync` only locates or unpacks the bundled file. */
export async function getFontUri(name: ReaderFontName): Promise<string> {
  const asset = await Asset.fromModule(FONT_MODULES[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
