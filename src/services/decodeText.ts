import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

/** Decodes by the BOM, the charset in `contentType` or the document's declaration, else as UTF-8. */
export function decodeText(bytes: Uint8Array, contentType?: string): string {
  const transportLayerEncodingLabel = contentType?.match(/charset\s*=\s*["']?([^\s;"']+)/i)?.[1];
  return legacyHookDecode(
    bytes,
    getEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: "utf-8" }),
  );
}
