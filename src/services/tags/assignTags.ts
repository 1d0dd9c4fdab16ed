import { insertItemTags, type TagAssignment } from "../../database/itemTags";
import { insertMissingTags } from "../../database/tags";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import { groupByKey } from "../arrays";
import { MAX_TAG_NAME_LENGTH } from "../limits";
import { parseName } from "../names";

/** Returns the lowercase name without a leading "#", or throws if its length is invalid. */
export function parseTagName(input: string): string {
  return parseName(input.replace(/^[\s#]+/, "").toLowerCase(), MAX_TAG_NAME_LENGTH);
}

/** Creates missing tags and links them to their items. The caller updates the search index. */
export async function assignTags(
  { createUuid }: Pick<Dependencies, "createUuid">,
  transaction: SqlExecutor,
  assignments: TagAssignment[],
): Promise<void> {
  const groups = [...groupByKey(assignments, ({ tagName }) => tagName)].map(([input, members]) => ({
    name: parseTagName(input),
    members,
  }));
  await insertMissingTags(
    transaction,
    groups.map(({ name }) => ({ id: createUuid(), name })),
  );
  await insertItemTags(
    transaction,
    groups.flatMap(({ name, members }) => members.map(({ itemId }) => ({ itemId, tagName: name }))),
  );
}
