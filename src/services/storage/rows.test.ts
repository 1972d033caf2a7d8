import { anUrge } from '../../__fixtures__/records';
import { START } from '../../__fixtures__/testDevice';
import { fromLine, toLine } from './rows';

test('a line has the same checksum after a longer one', () => {
  const line = toLine('{"name":"Żó"}');
  const long = { name: '€'.repeat(50_000) };
  expect(fromLine(toLine(JSON.stringify(long)))).toEqual(long);
  expect(fromLine(toLine(JSON.stringify(long)).replace('€"', '₤"'))).toBeUndefined();
  expect(toLine('{"name":"Żó"}')).toBe(line);
});

test.each(['Ż', 'Żó', 'Żó👍', 'Żó👍a'])(
  'a changed, lost or swapped character is noticed anywhere in a line (%s)',
  (name) => {
    const urge = anUrge(START, { id: '00000000-0000-4000-8000-000000000001', name });
    const line = toLine(JSON.stringify(urge));
    expect(fromLine(line)).toEqual(urge);
    const damaged = line
      .split('')
      .flatMap((character, at) => [
        ...['', ' ', '7', '\0', 'é'].map((other) => line.slice(0, at) + other + line.slice(at + 1)),
        line.slice(0, at) + line.charAt(at + 1) + character + line.slice(at + 2),
        line.slice(0, at),
      ]);
    expect(damaged.filter((text) => text !== line && fromLine(text))).toEqual([]);
  }
);
