import { pageDataSchema, type PageData } from '@engine-telemetry/core/api/pageData';
import supertest from 'supertest';
import * as v from 'valibot';

import { createOwnerFixture } from '../../test/createOwnerFixture';
import { setUpTestServer } from '../../test/setUpTestServer';

const MAP_TILES = { url: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png', attribution: 'Example maps' };
const server = setUpTestServer({ MAP_TILE_URL: MAP_TILES.url, MAP_TILE_ATTRIBUTION: MAP_TILES.attribution });

/** Ends the element at the first `</script`, as a browser does. */
function parsePageData(html: string): PageData {
  const json = /<script type="application\/json" id="page-data">(.*?)<\/script/s.exec(html)?.[1];
  return v.parse(pageDataSchema, JSON.parse(json ?? ''));
}

async function fetchSharePage(name: string): Promise<string> {
  const { owner, drive } = await createOwnerFixture(server, { name });
  const { token } = await owner.createShareLink(drive.id);
  return (await supertest(server.url).get(`/s/${token}`)).text;
}

describe('the dashboard page', () => {
  it.each(['/', '/sign-in', '/vehicles/', '/drives/42?from=1.5'])('is served at %s', async (path) => {
    const response = await supertest(server.url).get(path);

    expect(response).toMatchObject({
      status: 200,
      type: 'text/html',
      text: expect.stringContaining('Dashboard page'),
    });
  });

  it('embeds the user of the session cookie and the map tiles', async () => {
    const { user, token } = await server.createAccount();

    const response = await supertest(server.url).get('/').set('Cookie', `engine_telemetry_session=${token}`);

    expect(parsePageData(response.text)).toEqual({ user, mapTiles: MAP_TILES, linkedDrive: null });
  });

  it('allows only its own scripts, styles and fonts, and the map tiles', async () => {
    const response = await supertest(server.url).get('/');

    expect(response.get('Content-Security-Policy')?.split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "img-src 'self' data: https://*.tiles.example.com",
      ]),
    );
  });
});

describe('the share page', () => {
  it.each(['Track session', '</script><img src=x onerror=alert(1)>', "<!-- $& $' $`", 'Line one\nline two'])(
    'embeds the drive named %j',
    async (name) => {
      const html = await fetchSharePage(name);

      expect(parsePageData(html).linkedDrive?.drive.name).toBe(name);
    },
  );

  it('has the name of the drive as its title, escaped', async () => {
    const html = await fetchSharePage('</title><img src=x onerror=alert(1)>');

    expect(html).toContain(
      '<title>&lt;/title&gt;&lt;img src=x onerror=alert(1)&gt; · Engine Telemetry</title>',
    );
  });
});

describe('files', () => {
  it('caches a hashed asset for a year', async () => {
    const response = await supertest(server.url).get('/assets/index-1a2b3c.css');

    expect(response).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'public, max-age=31536000, immutable' },
    });
  });

  it.each(['/assets/missing.js', '/index.html', '/api/unknown'])('answers 404 for %s', async (path) => {
    expect((await supertest(server.url).get(path)).status).toBe(404);
  });

  it.each(['/..%2FtestData.ts', '/assets/%00.js', `/${'x'.repeat(300)}.js`])(
    'refuses %s with a 4xx status',
    async (path) => {
      expect((await supertest(server.url).get(path)).clientError).toBe(true);
    },
  );
});
