import { render, screen } from '@testing-library/react-native';

import { buildMember } from '../../../test/factories';
import { Avatar } from './Avatar';
import { TripMembersContext } from './TripMembersContext';

it.each([
  ['the first member', 'mia', '#BE185D'],
  ['the second member', 'max', '#0F766E'],
  ['a user who is not a member', 'mei', '#52637D'],
])('selects the colour of %s', (_description, userId, expectedColor) => {
  render(
    <TripMembersContext value={[buildMember({ userId: 'mia' }), buildMember({ userId: 'max' })]}>
      <Avatar userId={userId} displayName="M" />
    </TripMembersContext>,
  );

  expect(screen.root).toHaveStyle({ backgroundColor: expectedColor });
});
