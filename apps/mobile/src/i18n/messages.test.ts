import * as messages from './messages';

const listPlaceholders = (text: string) => String(text.match(/{{\w+}}/g)?.sort());

it('uses the same placeholders in every language', () => {
  const mismatches = Object.values(messages)
    .flatMap(Object.values)
    .filter(({ en, es, pt }) => new Set([en, es, pt].map(listPlaceholders)).size > 1);

  expect(mismatches).toEqual([]);
});
