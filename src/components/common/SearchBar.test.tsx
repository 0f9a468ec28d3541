import { fireEvent, render, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../dev/testing/renderApp';
import { SearchBar } from './SearchBar';

function renderSearchBar(defaultValue = '') {
  const onChange = jest.fn();
  render(<SearchBar defaultValue={defaultValue} placeholder="Nom" onChange={onChange} />);
  onChange.mockClear();
  return onChange;
}

test('keystrokes in quick succession report one search', async () => {
  const onChange = renderSearchBar();

  for (const text of ['r', 'ro', 'roy']) {
    fireEvent.changeText(screen.getByLabelText('Rechercher'), text);
    await advanceTime(100);
  }
  await advanceTime(100);

  expect(onChange.mock.calls).toEqual([['roy']]);
});

test('the clear button reports an empty search', async () => {
  const onChange = renderSearchBar('roy');

  fireEvent.press(screen.getByRole('button', { name: 'Effacer' }));
  await advanceTime(200);

  expect(onChange.mock.calls).toEqual([['']]);
});
