import type { Dependencies } from "../../types/dependencies";
import type { ReaderArticle } from "../../types/reader";
import { saveCapture } from "../capture/saveCapture";

export function saveArticleQuote(
  dependencies: Dependencies,
  { title, author, url }: Pick<ReaderArticle, "title" | "author" | "url">,
  text: string,
) {
  const source = author ? `${author}, ${title}` : title;
  return saveCapture(dependencies, { kind: "quote", body: text, source, url: url ?? "" });
}
