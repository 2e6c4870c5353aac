/** The account pages carry the page that the visitor asked for in their `next` parameter. */

export function getSignInPath(returnPath: string): string {
  return returnPath === '/' ? '/sign-in' : `/sign-in?${new URLSearchParams({ next: returnPath })}`;
}

/** Returns the home page unless `next` is a path of this dashboard. */
export function getReturnPath(search: string): string {
  const returnPath = new URLSearchParams(search).get('next') ?? '';
  return /^\/[a-z?]/.test(returnPath) ? returnPath : '/';
}
