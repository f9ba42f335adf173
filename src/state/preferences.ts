import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { PreferenceValues } from './engine/Preferences';
import { useEngine } from './EngineContext';

/** Works like `useState` for a value that survives a restart. The setter resolves once it has been written. */
export function usePreference<Name extends keyof PreferenceValues>(
  name: Name,
): [PreferenceValues[Name], (value: PreferenceValues[Name]) => Promise<void>] {
  const { preferences } = useEngine();
  const value = useStore(preferences.store, (values) => values[name]);
  const setValue = useCallback(
    // If the write fails, the value still holds until the app restarts.
    (nextValue: PreferenceValues[Name]) => preferences.setValues({ [name]: nextValue }).catch(noop),
    [preferences, name],
  );
  return [value, setValue];
}
