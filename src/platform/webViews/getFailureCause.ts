import type { BrowserFailure } from "../../types/adapters/webViews";

/** NSURLErrorDomain codes are below -998; the others are android.webkit.WebViewClient's. */
const CAUSES_BY_CODE: Record<number, BrowserFailure["cause"]> = {
  [-1001]: "timeout",
  [-1007]: "redirects",
  [-8]: "timeout",
  [-9]: "redirects",
  [-11]: "insecure",
};

export function getFailureCause(error: { code: number; description: string }) {
  const isIosTlsError = error.code <= -1200 && error.code >= -1206;
  const isAndroidCertificateError = error.description.startsWith("SSL error");
  if (isIosTlsError || isAndroidCertificateError) return "insecure";
  return CAUSES_BY_CODE[error.code] ?? "unreachable";
}
