import { Platform } from "react-native";

import { disk, writeNativeFile } from "../../../test/native/mockFileSystem";
import { phoneMediaPicker as mediaPicker } from "./phoneMediaPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const documentPicker = jest.requireMock("expo-document-picker");
const imagePicker = jest.requireMock("expo-image-picker");
const CANCELED_RESULT = { canceled: true, assets: null };
const FILE_OPTIONS = { mimeType: "audio/*", allowsMultiple: true };

function createImageResult(fileName: string | null) {
  const uri = writeNativeFile(`${disk.cachePath}/ImagePicker/copy.jpg`, "pixels");
  return { canceled: false, assets: [{ uri, fileName, fileSize: 999, mimeType: "image/jpeg" }] };
}

beforeEach(() => {
  jest.clearAllMocks();
  documentPicker.getDocumentAsync.mockResolvedValue(CANCELED_RESULT);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it("asks the gallery for several images in a compatible format", async () => {
  await mediaPicker.pickImages();

  expect(imagePicker.launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    preferredAssetRepresentationMode: "compatible",
  });
});

it("describes the converted copy instead of the original", async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createImageResult("IMG_1.HEIC"));

  expect(await mediaPicker.pickImages()).toMatchObject([
    { name: "IMG_1.jpg", mimeType: "image/jpeg", sizeBytes: 6 },
  ]);
});

it("returns no images when the user cancels", async () => {
  expect(await mediaPicker.pickImages()).toEqual([]);
});

it.each([null, "0b9f6c1e-53a1-4c0e-9d55-7a1f0e2b3c4d.jpeg"])(
  "gives a camera photo named %s a readable name",
  async (fileName) => {
    imagePicker.launchCameraAsync.mockResolvedValue(createImageResult(fileName));

    expect(await mediaPicker.takePhoto()).toMatchObject([{ name: "Photo.jpg" }]);
  },
);

it("does not open the camera without permission", async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(mediaPicker.takePhoto()).rejects.toMatchObject({ code: "camera_permission_denied" });

  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it("returns the images that were picked while the activity was destroyed", async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(createImageResult("a.jpg"));

  expect(await mediaPicker.getPendingImages()).toMatchObject([{ name: "a.jpg" }]);
});

it.each([null, { code: "ERR_PICK" }])(
  "returns no images for the pending result %j",
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await mediaPicker.getPendingImages()).toEqual([]);
  },
);

it("lets the document picker copy only on iOS", async () => {
  await mediaPicker.pickFiles(FILE_OPTIONS);

  expect(documentPicker.getDocumentAsync).toHaveBeenCalledWith({
    type: "audio/*",
    multiple: true,
    copyToCacheDirectory: Platform.OS === "ios",
  });
});

it("reports an undeclared size and type as null", async () => {
  const asset = { uri: "content://documents/1", name: "a.bin" };
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await mediaPicker.pickFiles(FILE_OPTIONS)).toEqual([
    { ...asset, mimeType: null, sizeBytes: null },
  ]);
});

it("returns no files when the user cancels", async () => {
  expect(await mediaPicker.pickFiles(FILE_OPTIONS)).toEqual([]);
});
