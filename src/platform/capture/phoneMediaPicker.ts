import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

import { splitFileName } from "../../services/files/storagePaths";
import type { MediaPicker } from "../../types/adapters/capture";
import type { ExternalFile } from "../../types/adapters/files";
import { AppError } from "../../types/errors";

const UNNAMED_PHOTO_STEM = "Photo";
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export const phoneMediaPicker: MediaPicker = {
  // The system photo picker needs no permission.
  pickImages: async () =>
    getImageFiles(
      await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
        // iOS otherwise returns HEIC, which older Android versions cannot show after a restore.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),

  async takePhoto() {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError("camera_permission_denied", `permission status is ${status}`);
    return getImageFiles(await launchCameraAsync({ mediaTypes: "images" }));
  },

  async pickFiles({ mimeType, allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeType,
      multiple: allowsMultiple,
      // Android would copy a file of any size. iOS always copies, to a directory that it purges.
      copyToCacheDirectory: Platform.OS === "ios",
    });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? null,
      sizeBytes: asset.size ?? null,
    }));
  },

  async getPendingImages() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? getImageFiles(result) : [];
  },
};

/** `fileName` and `fileSize` describe the original, which the picker may have converted. */
function getImageFiles({ assets }: ImagePickerResult): ExternalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const file = new File(uri);
    const { stem } = splitFileName(fileName ?? UNNAMED_PHOTO_STEM);
    // Android names a camera photo with a UUID.
    const name = (UUID_PATTERN.test(stem) ? UNNAMED_PHOTO_STEM : stem) + file.extension;
    return { uri, name, mimeType: mimeType ?? null, sizeBytes: file.size };
  });
}
