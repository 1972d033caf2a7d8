import path from 'node:path';

import { tempFolder } from '../__fixtures__/tempFolder';
import { findUnrunTests } from './unrunTests';

it('finds the files that are named as tests or declare some, and that nothing runs', async () => {
  const root = tempFolder({
    'src/run.test.ts': "it('runs', () => {});",
    'src/code.ts': 'export const isOdd = (text) => /1$/.test(text);',
    'backend/pages.spec.ts': '',
    'src/misnamed.tests.tsx': "import 'x';\ndescribe.each([1])('never runs', () => {});",
    'node_modules/library/own.test.js': '',
  });
  expect(await findUnrunTests(root, new Set([path.join(root, 'src/run.test.ts')]))).toEqual([
    'backend/pages.spec.ts',
    'src/misnamed.tests.tsx',
  ]);
});
