import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

import { type NoteRow, readNoteRows } from "../../database/backup/readEntityRows";
import type { ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import { createSafeFileName, splitFileName } from "../files/storagePaths";
import { prepareExportPath } from "./shareArchive";
import { runStorageOperation } from "./storageOperation";

/** Writes a zip with one Markdown file per note for `shareArchive`, and returns its path. */
export function exportNotes(
  dependencies: Dependencies,
  onProgress?: ProgressListener,
): Promise<string> {
  const { database, fileStore, zipArchiver } = dependencies;
  return runStorageOperation(dependencies, async (directory) => {
    const contentDirectory = `${directory}/notes`;
    const createFileName = createFileNameGenerator();
    let noteCount = 0;
    onProgress?.({ step: "writing", fraction: null });
    for await (const notes of readNoteRows(database)) {
      for (const note of notes) {
        const path = `${contentDirectory}/${createFileName(note.title)}`;
        await fileStore.writeBytes(path, utf8fromStringLoose(formatNote(note)));
      }
      noteCount += notes.length;
    }
    if (noteCount === 0) throw new AppError("export_has_no_notes", "noteCount is 0");

    onProgress?.({ step: "compressing", fraction: null });
    const archivePath = `${directory}/notes.zip`;
    await zipArchiver.createArchive(archivePath, { contentDirectory, includesMedia: false });
    const targetPath = await prepareExportPath(dependencies, "notes");
    await fileStore.movePath(archivePath, targetPath);
    return targetPath;
  });
}

/** The names stay distinct on a file system that ignores case. */
function createFileNameGenerator(): (title: string) => string {
  const useCounts = new Map<string, number>();
  return (title) => {
    const { stem } = splitFileName(createSafeFileName(`${title}.md`));
    const key = stem.toUpperCase().toLowerCase();
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    // createSafeFileName replaces "~", so a numbered name never equals another title.
    return useCount === 1 ? `${stem}.md` : `${stem} ~${useCount}.md`;
  };
}

function formatNote({ title, hasCustomTitle, body, notes, tagNames }: NoteRow): string {
  const sections = [
    // A JSON array is valid YAML.
    tagNames.length > 0 && `---\ntags: ${JSON.stringify(tagNames)}\n---`,
    hasCustomTitle && `# ${title}`,
    body?.trimEnd(),
    notes && `---\n\n${notes}`,
  ];
  return `${sections.filter(Boolean).join("\n\n")}\n`;
}
