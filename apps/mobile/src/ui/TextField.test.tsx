import { render, screen } from '@testing-library/react-native';
import { SearchField } from './TextField';

it('renders no stray string around the search field, since a phone cannot draw one outside a Text', () => {
  render(<SearchField label="Search" />);

  expect(screen.root).toHaveTextContent(/^$/, { normalizer: (text) => text });
});
