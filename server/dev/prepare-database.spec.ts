import {expect, it} from 'vitest';

import {describeDatabaseError} from './prepare-database.js';

it.each([
  ['ECONNREFUSED', 'Start it, or set DATABASE_URL'],
  ['28000', 'createuser --createdb sam'],
  ['28P01', 'correct DATABASE_URL'],
  ['42501', 'ALTER ROLE "sam" CREATEDB'],
])('names the fix for error code %s', (code, expectedFix) => {
  const error = Object.assign(new Error('Query failed'), {code});

  expect(
    describeDatabaseError(error, 'postgres://sam@localhost/stillpost'),
  ).toContain(expectedFix);
});
