import { SAMPLE_SITES, type SampleArticle, type SampleSite } from "./content";
import { drawIllustration, SCENE_NAMES } from "./illustrations";

const PAGE_STYLE = `body { margin: 0 auto; max-width: 40em; padding: 0 16px 32px; font: 18px/1.55 Georgia, serif; color: #222; background: #fff }
  header { padding: 14px 0; font-weight: bold; letter-spacing: .1em; text-transform: uppercase }
  header a { color: inherit; text-decoration: none } h1 { line-height: 1.2 } img { width: 100% }
  figure { margin: 0 } figcaption { font-size: 14px; color: #666 } li { margin: 12px 0 }`;

let noticeCount = 2;

type Resource = { contentType: string; body: string };

/** `path` is "<host>/<name>", or empty for the list of sample addresses. */
export function renderSampleResource(path: string): Resource | null {
  if (path === "") return renderAddressList();
  const [host, name = ""] = path.split("/");
  const site = SAMPLE_SITES.find((candidate) => candidate.host === host);
  if (!site) return null;
  const article = site.articles.find(({ slug }) => slug === name);
  const sceneName = SCENE_NAMES.find((scene) => `${scene}.svg` === name);
  if (article) return renderArticle(site, article);
  if (sceneName) return { contentType: "image/svg+xml", body: drawIllustration(sceneName) };
  if (name === "feed") return renderFeed(site);
  if (name === "notices") return renderNotices(site);
  if (/^notice-\d+$/.test(name)) {
    return renderPage(
      site,
      `Notice ${name.replace("notice-", "")}`,
      "<p>The footpath by the mill has reopened.</p>",
    );
  }
  return name === "" ? renderPage(site, "Latest", renderLinks(site.articles)) : null;
}

function renderHtml(title: string, head: string, body: string): Resource {
  return {
    contentType: "text/html; charset=utf-8",
    body: `<!doctype html><html lang="en"><head><title>${title}</title>${head}
      <meta name="viewport" content="width=device-width"><style>${PAGE_STYLE}</style></head><body>${body}</body></html>`,
  };
}

function renderPage(site: SampleSite, title: string, content: string, head = ""): Resource {
  return renderHtml(
    title,
    `${head}<meta property="og:title" content="${title}"><meta property="og:site_name" content="${site.name}">
      <link rel="alternate" type="application/rss+xml" title="${site.name}" href="feed">`,
    `<header><a href="./">${site.name}</a></header><article><h1>${title}</h1>${content}</article>`,
  );
}

function renderLinks(links: { slug: string; title: string }[]): string {
  return `<ul>${links.map(({ slug, title }) => `<li><a href="${slug}">${title}</a></li>`).join("")}</ul>`;
}

function renderArticleBody(site: SampleSite, { scene, paragraphs }: SampleArticle): string {
  return `<figure><img src="${scene}.svg" alt=""><figcaption>Drawn for ${site.name}</figcaption></figure>
    ${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join("")}
    <p>This piece belongs to a longer series, all of which is on <a href="./">the front page</a>.</p>`;
}

function renderArticle(site: SampleSite, article: SampleArticle): Resource {
  const head = `<meta property="og:image" content="${article.scene}.svg">`;
  if (!article.isVideo)
    return renderPage(site, article.title, renderArticleBody(site, article), head);
  const video = `<video controls poster="${article.scene}.svg" width="100%"></video>`;
  return renderPage(
    site,
    article.title,
    video,
    `${head}<meta property="og:type" content="video.other">`,
  );
}

function renderFeed(site: SampleSite): Resource {
  const items = site.articles.map((article) => {
    const url = `https://${site.host}/${article.slug}`;
    const date = new Date(Date.now() - article.ageHours * 3_600_000).toUTCString();
    const content = site.isSummaryOnly ? article.paragraphs[0] : renderArticleBody(site, article);
    return `<item><title>${article.title}</title><link>${url}</link><guid>${url}</guid><pubDate>${date}</pubDate>
      <enclosure url="https://${site.host}/${article.scene}.svg" type="image/svg+xml"/>
      <description><![CDATA[${content}]]></description></item>`;
  });
  return {
    contentType: "application/rss+xml; charset=utf-8",
    body: `<rss version="2.0"><channel><title>${site.name}</title><link>https://${site.host}/</link>${items.join("")}</channel></rss>`,
  };
}

/** Gains one link with each request, for trying a watcher. */
function renderNotices(site: SampleSite): Resource {
  noticeCount += 1;
  const links = Array.from({ length: noticeCount }, (_, index) => ({
    slug: `notice-${index + 1}`,
    title: `Notice ${index + 1}`,
  }));
  return renderPage(site, "Notices", renderLinks(links.reverse()));
}

function renderAddressList(): Resource {
  const links = SAMPLE_SITES.flatMap(({ host, articles }) =>
    [...articles.map(({ slug }) => slug), "feed", "notices"].map((name) => ({
      slug: `${host}/${name}`,
      title: `${host}/${name}`,
    })),
  );
  const introduction =
    "<h1>Sample addresses</h1><p>Type these into the preview. A notices page gains a link with each request.</p>";
  return renderHtml("Sample addresses", "", introduction + renderLinks(links));
}
