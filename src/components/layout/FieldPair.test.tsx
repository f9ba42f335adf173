import { render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { FieldPair } from './FieldPair';

function buildPair(isStacked: boolean) {
  return (
    <FieldPair isStacked={isStacked}>
      <TextInput aria-label="Name" />
      <TextInput aria-label="Price" />
    </FieldPair>
  );
}

it('keeps a field mounted when the pair stacks', () => {
  render(buildPair(false));
  const priceInput = screen.getByLabelText('Price');

  screen.rerender(buildPair(true));

  expect(priceInput).toBeOnTheScreen();
});
