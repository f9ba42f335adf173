import { createContext } from 'react';

import type { Member } from '@/api/types';

/** The members of the trip on screen, in the order in which they joined. */
export const TripMembersContext = createContext<Member[]>([]);
