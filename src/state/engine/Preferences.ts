import { pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from './JsonStorage';
import { PREFERENCES_NAME } from './storageNames';

/** Where the photos of an open picker belong, in case Android terminates the process behind it. */
export type PickerTarget =
  | { type: 'album'; tripId: string }
  | {
      type: 'item';
      tripId: string;
      subject: { itemId: string } | { day: string; optionId?: string };
      /** The values of the item form that were not saved yet. */
      editedValues: object;
    };

export interface PreferenceValues {
  appearance: 'system' | 'light' | 'dark';
  hasSeenAiNotice: boolean;
  /** The code of an invite link that was opened before sign-in. */
  pendingInviteCode: string | null;
  sentInviteCodes: string[];
  pickerTarget: PickerTarget | null;
}

const DEFAULT_VALUES: PreferenceValues = {
  appearance: 'system',
  hasSeenAiNotice: false,
  pendingInviteCode: null,
  sentInviteCodes: [],
  pickerTarget: null,
};

export class Preferences {
  readonly store = createStore(() => DEFAULT_VALUES);

  constructor(private readonly storage: JsonStorage) {}

  async load(): Promise<void> {
    this.store.setState((await this.storage.readValue<PreferenceValues>(PREFERENCES_NAME)) ?? {});
  }

  /** Resolves when `values` are on the phone. */
  setValues(values: Partial<PreferenceValues>): Promise<void> {
    this.store.setState(values);
    return this.storage.writeValue(PREFERENCES_NAME, this.store.getState());
  }

  /** Keeps only what belongs to the phone and not to an account. */
  resetAccountValues(): Promise<void> {
    const deviceValues = pick(this.store.getState(), ['appearance', 'pendingInviteCode']);
    return this.setValues({ ...DEFAULT_VALUES, ...deviceValues });
  }
}
