import { getReturnPath, getSignInPath } from './returnPath';

it('returns to a path with its query string', () => {
  const { search } = new URL(getSignInPath('/drives/1?from=5&to=9'), 'https://example.com');

  expect(getReturnPath(search)).toBe('/drives/1?from=5&to=9');
});

it.each(['', 'https://example.com', '//example.com', '/\\example.com'])(
  'returns home for next=%j',
  (next) => {
    expect(getReturnPath(`?${new URLSearchParams({ next })}`)).toBe('/');
  },
);
