import { spawnSync } from 'node:child_process';
import { findReleaseConfigErrors } from '../../scripts/releaseConfig';

it.each([
  'API_URL=https://api.example.com',
  'API_URL="https://api.example.com"\r\nGOOGLE_MAPS_API_KEY=maps-key\r\n',
  '# Production\nAPI_URL=https://example.com/api\nGOOGLE_MAPS_API_KEY=\n',
])('accepts %j', (text) => {
  expect(findReleaseConfigErrors(text)).toEqual([]);
});

it.each([
  '',
  'API_URL=',
  'API_URL=api.example.com',
  'API_URL=http://api.example.com',
])('rejects the address in %j', (text) => {
  expect(findReleaseConfigErrors(text)).toEqual([
    'API_URL must be an https:// URL',
  ]);
});

it('rejects a server secret', () => {
  const text = 'API_URL=https://api.example.com\nSECRET_KEY=secret';

  expect(findReleaseConfigErrors(text)).toEqual([
    'Unrecognized key: "SECRET_KEY"',
  ]);
});

it.each([
  ['android/debug.env', 'API_URL must be an https:// URL'],
  ['missing.env', 'the file does not exist'],
])('fails a release build that is given %s', (envFile, message) => {
  const { status, stderr } = spawnSync(
    'node',
    ['--import', 'tsx', 'scripts/checkReleaseConfig.ts', envFile],
    { encoding: 'utf8' },
  );

  expect(status).toBe(1);
  expect(stderr).toContain(`error: ${envFile}: ${message}`);
});
