import { PAGE_DATA_ELEMENT_ID, type PageData } from '@engine-telemetry/core/api/pageData';
import escapeHtml from 'escape-html';

/** Returns a built page of the web dashboard with `pageData` embedded, and with `title` if given. */
export function renderPage(template: string, pageData: PageData, title?: string): string {
  // Only `<` can end a script element or open a comment in it.
  const json = JSON.stringify(pageData).replaceAll('<', '\\u003c');
  const dataElement = `<script type="application/json" id="${PAGE_DATA_ELEMENT_ID}">${json}</script>`;

  // The replacements are functions, because `$&` in a replacement string is a pattern.
  const titledPage =
    title === undefined
      ? template
      : template.replace(
          /<title>.*?<\/title>/s,
          () => `<title>${escapeHtml(title)} · Engine Telemetry</title>`,
        );
  return titledPage.replace('</head>', () => `${dataElement}</head>`);
}
