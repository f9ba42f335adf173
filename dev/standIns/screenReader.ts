import { noop } from 'es-toolkit';

import type { ScreenReader } from '@/services/screenReader';

/** The simulated phone's screen reader is always disabled. */
export const screenReader: ScreenReader = { announceMessage: noop, moveFocus: noop, subscribe: () => noop };
