import supertest from 'supertest';

import { setUpTestServer } from './setUpTestServer';

describe.each([
  ['', '127.0.0.1'],
  ['10.0.0.0/8, loopback', '203.0.113.7'],
])('with TRUSTED_PROXIES "%s"', (trustedProxies, expectedAddress) => {
  const server = setUpTestServer({ TRUSTED_PROXIES: trustedProxies });

  it(`takes a forwarded request to come from ${expectedAddress}`, async () => {
    await supertest(server.url).get('/api/account').set('X-Forwarded-For', '203.0.113.7');

    expect(server.logLines.join()).toContain(`"remoteAddress":"${expectedAddress}"`);
  });
});
