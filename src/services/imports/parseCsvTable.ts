import Papa from "papaparse";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 20_000;

export type CsvTable = { header: string[]; rows: string[][] };

/**
 * Returns the first line that `isHeader` accepts, with any delimiter, and the non-blank rows after
 * it. Papa's own delimiter detection is misled by a title above the header and by tag lists.
 */
export function parseCsvTable(
  text: string,
  isHeader: (cells: string[]) => boolean,
): CsvTable | null {
  const content = text.replace(/\r\n?/g, "\n");
  let offset = 0;
  for (const line of content.slice(0, HEADER_SEARCH_LENGTH).split("\n")) {
    offset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const header = parseLine(line, delimiter);
      if (!isHeader(header)) continue;
      const body = content.slice(offset);
      const rows = parseRows(
        // Papa reads a quote after a space as text.
        line.includes(`${delimiter} `) ? body.replaceAll(`${delimiter} "`, `${delimiter}"`) : body,
        // With one column, a comma or a semicolon is part of the URL.
        header.length === 1 ? "\t" : delimiter,
      );
      return { header, rows: rows.filter((cells) => cells.some((cell) => cell.trim() !== "")) };
    }
  }
  return null;
}

function parseRows(content: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  let rowOffset = 0;
  Papa.parse<string[]>(content, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }) {
      if (errors.length === 0) {
        rows.push(data);
      } else {
        // An unbalanced quote makes Papa read the following lines as part of this row.
        const lines = content.slice(rowOffset, meta.cursor).split("\n");
        lines.forEach((line) => rows.push(parseLine(line, delimiter)));
      }
      rowOffset = meta.cursor;
    },
  });
  return rows;
}

/** Reads unbalanced quotes as text. */
function parseLine(line: string, delimiter: string): string[] {
  if (!line.includes('"')) return line.split(delimiter);
  const { data, errors } = Papa.parse<string[]>(line.trimEnd(), { delimiter, newline: "\n" });
  return errors.length === 0 && data[0] ? data[0] : line.split(delimiter);
}
