import { PAGE_DATA_ELEMENT_ID, pageDataSchema } from '@engine-telemetry/core/api/pageData';
import * as v from 'valibot';

/** What the server embedded in this document. */
export const pageData = v.parse(
  v.pipe(
    v.string(`The document has no element with id "${PAGE_DATA_ELEMENT_ID}"`),
    v.parseJson(),
    pageDataSchema,
  ),
  document.getElementById(PAGE_DATA_ELEMENT_ID)?.textContent,
);
