import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/render-app';
import { pressTab } from '../../support/user-actions';

test('gives a switch its label in the prop that the native view reads', async () => {
  await renderApp();

  await pressTab('Settings');

  expect(screen.getByLabelText(/whole dollars/i)).toHaveProp('accessibilityLabel');
});
