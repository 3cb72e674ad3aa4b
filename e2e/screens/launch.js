export const screens = [
  {
    name: 'first-launch',
    showScreen: page => page.getByRole('button', { name: 'I understand' }).waitFor(),
  },
];
