import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A device without a vibrator rejects these calls, which needs no handling.

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(noop);
}
