import { DAY_MS } from '../src/durations';
import { createRawClient, startUpload, type RawClient } from './rawRequests';
import { setUpTestServer } from './setUpTestServer';
import type { TestAccount } from './testAccount';
import { buildTestDrive, buildVehicle } from './testData';

const EDGE_NUMBERS = ['-1', '0.5', '5e-324', '2147483648', '1e308', '1e999'];
const EDGE_VALUES = ['null', 'true', '[]', '{}', '""', '"\\u0000"', '"\\ud800"', ...EDGE_NUMBERS];
const PLACEHOLDER = 'PLACEHOLDER';

const server = setUpTestServer();
let owner: TestAccount;
let sendBody: RawClient;

beforeEach(async () => {
  owner = await server.createAccount();
  sendBody = createRawClient(server.url, owner);
});

/** Returns one copy of `value` for each position in it, with `PLACEHOLDER` at that position. */
function buildTemplates(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [PLACEHOLDER];
  const nestedTemplates = Object.entries(value).flatMap(([key, child]) =>
    buildTemplates(child).map((template) => Object.assign(structuredClone(value), { [key]: template })),
  );
  return [PLACEHOLDER, ...nestedTemplates];
}

/** Returns the JSON texts of `body` in which one value, at any depth, is replaced by an edge value. */
function buildMutations(body: object): string[] {
  return buildTemplates(body).flatMap((template) =>
    EDGE_VALUES.map((edgeValue) => JSON.stringify(template).replace(`"${PLACEHOLDER}"`, edgeValue)),
  );
}

async function findFailingMutations(
  body: object,
  sendMutation: (json: string) => Promise<{ status: number }>,
) {
  const failingMutations: string[] = [];
  for (const json of buildMutations(body)) {
    const { status } = await sendMutation(json);
    // 401, 404 and 429 would mean that the body was never examined.
    if (status >= 500 || [401, 404, 429].includes(status)) failingMutations.push(`${status} ${json}`);
  }
  return failingMutations;
}

describe('no value in any position causes a server error', () => {
  it.each([
    '/api/auth/sign-up-code',
    '/api/auth/password-reset-code',
    '/api/auth/sign-up',
    '/api/auth/sign-in',
    '/api/auth/password-reset',
    '/api/account/delete',
  ])('of %s', async (path) => {
    const body = { email: owner.user.email, code: '123456', password: 'pass\0word\ud800' };

    const failingMutations = await findFailingMutations(body, (json) => {
      server.advanceClock(DAY_MS);
      return sendBody('post', path, json);
    });

    expect(failingMutations).toEqual([]);
  });

  it('of a vehicle', async () => {
    const failingMutations = await findFailingMutations(buildVehicle(), (json) =>
      sendBody('put', `/api/vehicles/${crypto.randomUUID()}`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a drive', async () => {
    const { drive } = await startUpload(owner);

    const failingMutations = await findFailingMutations(drive, (json) =>
      sendBody('put', `/api/drives/${crypto.randomUUID()}`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a chunk', async () => {
    const { drivePath } = await startUpload(owner);
    const chunk = { sampleCount: 2, columns: { rpm: [900, null] } };

    const failingMutations = await findFailingMutations(chunk, (json) =>
      sendBody('put', `${drivePath}/chunks/0`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a completion', async () => {
    const { drivePath, ...upload } = await startUpload(owner);
    const { drive, overview, alertEvents } = await owner.uploadDrive(upload);

    const failingMutations = await findFailingMutations({ overview, alertEvents }, async (json) => {
      // A repeated completion stores nothing, so each mutation starts from an incomplete upload.
      await server.database
        .updateTable('drives')
        .set({ overview: null })
        .where('id', '=', drive.id)
        .execute();
      return sendBody('post', `${drivePath}/complete`, json);
    });

    expect(failingMutations).toEqual([]);
  });

  it('of an invitation', async () => {
    const vehicle = await owner.uploadVehicle();

    const failingMutations = await findFailingMutations(
      { email: 'tuner@example.com', includeRoute: false },
      (json) => sendBody('post', `/api/vehicles/${vehicle.id}/grants`, json),
    );

    expect(failingMutations).toEqual([]);
  });

  it('of a share link', async () => {
    const { drive } = await owner.uploadDrive(await buildTestDrive());

    const failingMutations = await findFailingMutations({ expiresInDays: 7, includeRoute: false }, (json) =>
      sendBody('post', `/api/drives/${drive.id}/share-links`, json),
    );

    expect(failingMutations).toEqual([]);
  });
});
