import { formatAbn, isValidAbn, normaliseAbn } from '../../../src/lib/abn';

const ATO_ABN = '51824753556';

test('accepts the ATO’s own ABN', () => {
  expect(isValidAbn(ATO_ABN)).toBe(true);
});

test.each(['12345678901', '51824753565', '5182475355', '518247535560', '5182475355a', ''])(
  'rejects "%s"',
  abn => {
    expect(isValidAbn(abn)).toBe(false);
  },
);

test.each(['51 824 753 556', '51-824-753-556', ' abn: 51824753556 '])('normalises "%s"', text => {
  expect(normaliseAbn(text)).toBe(ATO_ABN);
});

test('formats an ABN in its usual groups', () => {
  expect(formatAbn(ATO_ABN)).toBe('51 824 753 556');
});
