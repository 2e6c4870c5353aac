import { PAGE_DATA_ELEMENT_ID, type PageData } from '@engine-telemetry/core/api/pageData';

function readPageData(): PageData {
  const json = document.getElementById(PAGE_DATA_ELEMENT_ID)?.textContent;
  if (!json) throw new Error(`The document has no element with id "${PAGE_DATA_ELEMENT_ID}"`);
  // It comes in the same response as this page, so it is not validated, which would delay the first chart.
  return JSON.parse(json) as PageData;
}

/** What the server embedded in this document. */
export const pageData = readPageData();
