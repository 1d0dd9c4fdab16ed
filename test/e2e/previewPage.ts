import type { Browser, BrowserContextOptions, Page, Request } from "playwright-core";

type PreviewOptions = BrowserContextOptions & {
  hasSamples?: boolean;
  onRequest?: (request: Request) => void;
};
type Role = Parameters<Page["getByRole"]>[0];

/** Opens the app without its frame, at phone size, with storage of its own. */
export async function openPreview(
  browser: Browser,
  { hasSamples, onRequest, ...options }: PreviewOptions = {},
): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 390, height: 800 }, ...options });
  if (onRequest) page.on("request", onRequest);
  await page.goto(`${process.env.PREVIEW_URL}/?app${hasSamples ? "" : "&empty"}`, {
    timeout: 120_000,
  });
  await getControl(page, "Library", "tab").waitFor({ timeout: 60_000 });
  return page;
}

/** Screens under the current one stay in the document, so only visible controls match. */
export function getControl(page: Page, name: string | RegExp, role: Role = "button") {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Presses the button `name`, and answers the file picker that it opens. */
export async function chooseFiles(
  page: Page,
  name: string | RegExp,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getControl(page, name).click(),
  ]);
  await chooser.setFiles(files);
}
