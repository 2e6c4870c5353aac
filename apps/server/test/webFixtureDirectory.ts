import path from 'node:path';

/** Replaces the built web dashboard, so that the server's tests need no build. */
export const WEB_FIXTURE_DIRECTORY = path.join(__dirname, 'webFixture');
