import { removeDuplicates } from "../arrays";
import { listImageSources, replaceImageSources } from "../articles/imageSources";
import { getItemDirectory } from "../files/storagePaths";
import { createUnsafePathError } from "./archives";
import type { EntityRecord } from "./recordSchemas";

// The output of createSafeFileName: no separator, no URI escape and no leading dot.
const FILE_NAME_PATTERN = /^(?!\.)[\w .,()\u00a0-\uffff-]{1,200}$/;

type ItemRecord = EntityRecord<"items">;

/** Returns the files that `item` names. Throws backup_path_unsafe for one outside its directory. */
export function listMediaPaths(item: ItemRecord): string[] {
  const prefix = `${getItemDirectory(item.id)}/`;
  const html = item.article?.html ?? "";
  // An import removes every image whose source is neither under `prefix` nor an http(s) URL.
  const imagePaths = html.includes(prefix)
    ? listImageSources(html).filter((source) => source.startsWith(prefix))
    : [];
  const paths = [item.mediaPath, item.thumbnailPath, ...imagePaths].filter((path) => path !== null);
  for (const path of paths) {
    if (!path.startsWith(prefix) || !FILE_NAME_PATTERN.test(path.slice(prefix.length))) {
      throw createUnsafePathError(path);
    }
  }
  // Callers keep the paths of a whole library, and a substring can keep its article in memory.
  return structuredClone(removeDuplicates(paths));
}

/** Returns `item` without its references to `paths`. */
export function removeMediaPaths(item: ItemRecord, paths: Set<string>): ItemRecord {
  if (paths.size === 0) return item;
  const filterPath = (path: string | null) => (path !== null && paths.has(path) ? null : path);
  const { article } = item;
  return {
    ...item,
    mediaPath: filterPath(item.mediaPath),
    thumbnailPath: filterPath(item.thumbnailPath),
    article: article && { ...article, html: replaceImageSources(article.html, filterPath) },
  };
}
