export const FORMAT_VERSION = 1;
export const LIBRARY_FILE_NAME = "library.json";

/** Returns the form in which entry names are compared: iOS and macOS store names decomposed. */
export function getEntryKey(name: string): string {
  return name.normalize("NFC");
}
