import { WEB_FIXTURE_DIRECTORY } from '../test/webFixtureDirectory';
import { readProductionConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://telemetry:secret@database.example.com/telemetry',
  PUBLIC_URL: 'https://telemetry.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
  WEB_DIRECTORY: WEB_FIXTURE_DIRECTORY,
};

it('names every missing variable', () => {
  expect(() => readProductionConfig({ MAIL_FROM: '' })).toThrow(
    'Invalid configuration:\n  DATABASE_URL is not set\n  PUBLIC_URL is not set\n  SMTP_URL is not set\n  MAIL_FROM is not set',
  );
});

it('applies the defaults', () => {
  expect(readProductionConfig(ENVIRONMENT)).toMatchObject({
    host: 'localhost',
    port: 3000,
    databasePoolSize: 10,
    trustedProxies: null,
    logLevel: 'info',
    mapTiles: null,
  });
});

it('reduces PUBLIC_URL to its origin', () => {
  const config = readProductionConfig({ ...ENVIRONMENT, PUBLIC_URL: ' https://Telemetry.example.com:443/ ' });

  expect(config.publicUrl).toBe('https://telemetry.example.com');
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@host', 'must be a URL that starts with postgres:// or postgresql://'],
  ['PUBLIC_URL', 'example.com', 'must be a URL that starts with https:// or http://'],
  ['PUBLIC_URL', 'https://example.com/app', 'must be an origin without a path, such as https://example.com'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, localhost', 'must list IP addresses, CIDR ranges or "loopback"'],
  ['TRUSTED_PROXIES', '10.0.0.0/99', 'must list IP addresses, CIDR ranges or "loopback"'],
  ['WEB_DIRECTORY', 'missing', 'must contain the web dashboard that "npm run build" writes'],
  ['MAP_TILE_URL', 'https://tiles.example.com', 'must contain {z}, {x} and {y}'],
  ['SMTP_URL', 'smtp://', 'must contain a host name'],
  ['MAIL_FROM', 'Engine Telemetry', 'must contain an e-mail address'],
  ['LOG_LEVEL', 'loud', 'must be one of fatal, error, warn, info, debug, trace, silent'],
])('rejects %s=%s without quoting the value', (name, value, requirement) => {
  expect(() => readProductionConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    new Error(`Invalid configuration:\n  ${name} ${requirement}`),
  );
});
