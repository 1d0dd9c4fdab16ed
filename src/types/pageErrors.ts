export type PageErrorCode = "page_too_complex" | "article_not_found" | "article_shorter";
