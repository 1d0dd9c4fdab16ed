import type { FeedEntry } from "../../../types/feeds";
import { resolveFeedUrl } from "../feedUrls";
import { readAttribute, type XmlElement } from "./xmlElements";

const IMAGE_FIELDS = ["media:thumbnail", "itunes:image"];
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|gif|webp|avif)(\?|$)/i;
const PLAYABLE_EXTENSION_PATTERN = /\.(mp[34]|m4[av]|mov|og[gv]|webm)(\?|$)/i;
const MAX_AVATAR_WIDTH = 64;
const PREFERRED_WIDTH = 240;

/** Reads the image and the audio, video or file attachment that an entry declares. */
export function readEntryMedia(
  entry: XmlElement,
  baseUrl: string,
): Pick<FeedEntry, "imageUrl" | "enclosureUrl" | "enclosureType"> {
  const attachments = entry.children.filter(isAttachment);
  const images = attachments.filter(isImage);
  const photos = images.filter((element) => !isAvatar(element));
  const image = photos.find((element) => getWidth(element) >= PREFERRED_WIDTH) ?? photos[0];
  const files = attachments.filter((element) => !images.includes(element));
  const enclosure = files.find(({ name }) => name !== "media:content") ?? files[0];
  const enclosureUrl = readMediaUrl(enclosure, baseUrl);
  return {
    imageUrl: readMediaUrl(image, baseUrl),
    enclosureUrl,
    enclosureType:
      enclosureUrl && (readAttribute(enclosure, "type") ?? readAttribute(enclosure, "medium")),
  };
}

function isAttachment({ name, attributes }: XmlElement): boolean {
  if (!attributes.url && !attributes.href) return false;
  if (name === "link") return attributes.rel === "enclosure";
  return name === "enclosure" || name === "media:content" || IMAGE_FIELDS.includes(name);
}

function isImage({ name, attributes }: XmlElement): boolean {
  if (IMAGE_FIELDS.includes(name)) return true;
  const type = attributes.medium || attributes.type;
  if (type) return type.startsWith("image");
  const url = attributes.url ?? attributes.href ?? "";
  return name === "media:content"
    ? !PLAYABLE_EXTENSION_PATTERN.test(url)
    : IMAGE_EXTENSION_PATTERN.test(url);
}

function isAvatar(element: XmlElement): boolean {
  return (
    getWidth(element) <= MAX_AVATAR_WIDTH || /gravatar\.com\//.test(element.attributes.url ?? "")
  );
}

function getWidth({ attributes }: XmlElement): number {
  return Number(attributes.width) || Infinity;
}

function readMediaUrl(element: XmlElement | undefined, baseUrl: string): string | null {
  return resolveFeedUrl(readAttribute(element, "url") ?? readAttribute(element, "href"), baseUrl);
}
