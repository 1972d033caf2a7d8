import { createContext, runInContext } from 'node:vm';

import { splitBundle } from './compileHints';

test('the parts of a bundle, run in order, do what the whole did', () => {
  const modules = Array.from({ length: 40 }, (_, id) => `__d(function(){\nreturn ${id}},${id});\n`);
  const runtime = 'var all=[],__d=(make)=>all.push(make);\n';
  const parts = splitBundle(`${runtime}${modules.join('')}var result=all.map((make)=>make());`);
  const page = createContext();
  for (const part of parts) runInContext(part, page);
  expect(parts).toHaveLength(4);
  expect([...page.result]).toEqual([...modules.keys()]);
});
