import { AppRegistry } from 'react-native';
import '../../../dev';

test('registers the development app without a browser', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});
