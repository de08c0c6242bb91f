/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 42 } as const;

/** For Chromium, which Android prints with: it takes margins and page numbers from CSS alone. */
export function addPageStyle(html: string): string {
  const pageStyle = `<style>
@page {
  size: A4;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
}
</style>`;
  return html.replace("</head>", `${pageStyle}</head>`);
}
