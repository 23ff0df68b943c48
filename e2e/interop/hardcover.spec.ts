import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { buildSchema, parse, validate } from 'graphql';

import { OPERATIONS } from '@api/hardcover/operations';

import { getCorpusPath } from './corpus';

test("every operation is valid against Hardcover's schema", () => {
  const schema = buildSchema(
    readFileSync(getCorpusPath('schema/hardcover-schema.graphql'), 'utf8'),
  );

  const errors = Object.values(OPERATIONS).flatMap(({ document }) =>
    validate(schema, parse(document)),
  );

  expect(errors).toEqual([]);
});
