import { isEqual, pickBy } from 'es-toolkit';

/** Returns the properties of `current` that differ from those of `initial`. */
export function pickChanged<Values extends object>(initial: Values, current: Values): Partial<Values> {
  return pickBy(current, (value, name) => !isEqual(value, initial[name as keyof Values]));
}
