import { Linter } from 'eslint';
import eslintConfig from '../../../eslint.config';

test('ESLint rejects a flexBasis that Yoga would ignore', () => {
  const code = "export const title = { flexBasis: '45%', flexGrow: 1, flexShrink: 1 };";

  const messages = new Linter().verify(code, eslintConfig, 'src/components/ui/example.js');

  expect(messages).toMatchObject([{ message: expect.stringContaining('Omit flexShrink') }]);
});
