import { z } from "zod";

import { resolveWebUrl } from "../links/webUrls";
import { parseJsonMessage } from "../parseJsonMessage";

const fractionSchema = z.number().min(0).max(1);

const linkSchema = z.object({
  url: z.string().refine((url) => /^(mailto|tel):/.test(url) || resolveWebUrl(url) !== null),
  label: z.string(),
});

const messageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("scroll"),
    /** The fraction of the text above the viewport, or 1 when the end is visible. */
    position: fractionSchema,
    /** The fraction of the scroll range. */
    progress: fractionSchema,
    isToolbarHidden: z.boolean(),
  }),
  linkSchema.extend({ type: z.literal("link") }),
  z.object({ type: z.literal("image"), source: z.string(), label: z.string() }),
  z.object({ type: z.literal("selection"), text: z.string() }),
  z.object({
    type: z.literal("footnote"),
    marker: z.string(),
    text: z.string(),
    links: z.array(linkSchema),
  }),
]);

export type ReaderMessage = z.infer<typeof messageSchema>;
export type Footnote = Extract<ReaderMessage, { type: "footnote" }>;

export function parseReaderMessage(data: string): ReaderMessage | null {
  return parseJsonMessage(messageSchema, data);
}
