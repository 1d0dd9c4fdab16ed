export type PageErrorCode =
  | "page_too_complex"
  | "article_not_found"
  | "article_shorter"
  | "file_type_changed"
  | "page_needs_script";
