type JsonObject = Record<string, unknown>;

/** Other entities, such as the publisher, have a logo or a portrait as their image. */
const WORK_TYPE_PATTERN = /Article|Posting|Recipe|Product|Video|Review|Episode/;

/** Returns the URLs, as written, of the images that JSON-LD gives for the page's subject. */
export function listJsonLdImages(document: Document): string[] {
  return [...document.getElementsByTagName("script")]
    .flatMap((script) => listObjects(parseJson(script.textContent)))
    .flatMap((entity) => [entity, ...listObjects(entity["@graph"])])
    .filter((entity) => WORK_TYPE_PATTERN.test(JSON.stringify(entity["@type"] ?? "")))
    .flatMap((entity) => [entity.image, entity.thumbnailUrl].flat())
    .map((image) => listObjects(image)[0]?.url ?? image)
    .filter((source) => typeof source === "string")
    .filter((source) => source.trim() !== "");
}

function listObjects(value: unknown): JsonObject[] {
  return [value]
    .flat()
    .filter((item): item is JsonObject => typeof item === "object" && item !== null);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
