import { selectFeeds, updateFeeds } from "../../database/feeds";
import type { Dependencies } from "../../types/dependencies";
import type { Feed } from "../../types/feeds";
import { parseName } from "../names";

export const MAX_GROUP_NAME_LENGTH = 60;

type GroupDependencies = Pick<Dependencies, "database" | "notifyChange">;

/** Returns null for a blank `input`, and the spelling that `feeds` use for an existing group. */
export function resolveGroupName(input: string | null, feeds: Feed[]): string | null {
  if (!input?.trim()) return null;
  const name = parseName(input, MAX_GROUP_NAME_LENGTH);
  const member = feeds.find(({ groupName }) => groupName?.toLowerCase() === name.toLowerCase());
  return member?.groupName ?? name;
}

/** Renaming a group to the name of another merges the two. */
export async function renameFeedGroup(
  { database, notifyChange }: GroupDependencies,
  { groupName, newName }: { groupName: string; newName: string },
): Promise<void> {
  const name = parseName(newName, MAX_GROUP_NAME_LENGTH);
  const otherFeeds = (await selectFeeds(database)).filter((feed) => feed.groupName !== groupName);
  await updateFeeds(database, { groupName }, { groupName: resolveGroupName(name, otherFeeds) });
  notifyChange({ table: "feeds" });
}

/** The group's feeds stay, without a group. */
export async function deleteFeedGroup(
  { database, notifyChange }: GroupDependencies,
  groupName: string,
): Promise<void> {
  await updateFeeds(database, { groupName }, { groupName: null });
  notifyChange({ table: "feeds" });
}
