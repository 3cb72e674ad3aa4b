import { act, screen } from '@testing-library/react-native';
import { buildSale } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { pressButton } from '../../support/user-actions';

test('Undo restores a line whose row was deleted twice before the list rendered', async () => {
  await renderWorkspace({ period: { transactions: [buildSale({ description: 'Staircase' })] } });
  const row = screen.getByRole('button', { name: /Staircase/ });
  const deleteRow = row.props.onAccessibilityAction;
  await act(deleteRow);
  await act(deleteRow);

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /Staircase/ })).toBeOnTheScreen();
});
