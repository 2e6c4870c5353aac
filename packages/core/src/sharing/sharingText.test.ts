import { describeGrant, describeShareLink, describeVehicleActivity } from './sharingText';

const NOW = Date.UTC(2027, 0, 8, 15, 2);

describe('describeShareLink', () => {
  it.each([
    { expiresAt: Date.UTC(2027, 1, 7), includeRoute: true, detail: 'Expires 7 February · with route' },
    { expiresAt: null, includeRoute: false, detail: 'Never expires · no route' },
  ])('gives "$detail"', ({ detail, ...link }) => {
    expect(describeShareLink({ ...link, createdAt: NOW }, NOW)).toEqual({
      title: 'Created today 15:02',
      detail,
    });
  });
});

describe('describeGrant', () => {
  it.each([
    { status: 'invited', includeRoute: false, expected: 'Invited 3 January' },
    { status: 'active', includeRoute: true, expected: 'Active since 3 January · with routes' },
    { status: 'revoked', includeRoute: true, expected: 'Access revoked' },
  ] as const)('gives "$expected"', ({ expected, ...grant }) => {
    expect(describeGrant({ ...grant, createdAt: Date.UTC(2027, 0, 3) }, NOW)).toBe(expected);
  });
});

describe('describeVehicleActivity', () => {
  it.each([
    { driveCount: 0, lastDriveAt: null, expected: 'No drives yet' },
    { driveCount: 12, lastDriveAt: Date.UTC(2027, 0, 7), expected: '12 drives · latest yesterday' },
  ])('gives "$expected"', ({ expected, ...activity }) => {
    expect(describeVehicleActivity(activity, NOW)).toBe(expected);
  });
});
