import type { z } from "zod";

/** Returns the web view message `data`, or null unless it is JSON that matches `schema`. */
export function parseJsonMessage<Message>(
  schema: z.ZodType<Message>,
  data: string,
): Message | null {
  try {
    return schema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
