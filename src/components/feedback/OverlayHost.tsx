import { noop } from 'es-toolkit';
import { createContext, memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayEntry {
  key: number;
  content: ReactNode;
  isClosing: boolean;
}

interface OverlayRegistry {
  upsertOverlay: (key: number, content: ReactNode) => void;
  closeOverlay: (key: number) => void;
  removeOverlay: (key: number) => void;
}

interface OverlayExit {
  /** True once the `Overlay` has unmounted. The content then animates out and calls `finishExit`. */
  isClosing: boolean;
  finishExit: () => void;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);
export const OverlayExitContext = createContext<OverlayExit>({ isClosing: false, finishExit: noop });

/** Renders every `Overlay` above `children`, and exposes only the top layer to screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      upsertOverlay: (key, content) =>
        setEntries((current) =>
          [...current.filter((entry) => entry.key !== key), { key, content, isClosing: false }].sort(
            (first, second) => first.key - second.key,
          ),
        ),
      closeOverlay: (key) =>
        setEntries((current) =>
          current.map((entry) => (entry.key === key ? { ...entry, isClosing: true } : entry)),
        ),
      removeOverlay: (key) => setEntries((current) => current.filter((entry) => entry.key !== key)),
    }),
    [],
  );
  const topEntry = entries.findLast((entry) => !entry.isClosing);

  return (
    <OverlayRegistryContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayLayer
          key={entry.key}
          entry={entry}
          isTop={entry === topEntry}
          onExited={registry.removeOverlay}
        />
      ))}
    </OverlayRegistryContext>
  );
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTop: boolean;
  onExited: (key: number) => void;
}

const OverlayLayer = memo(function OverlayLayer({ entry, isTop, onExited }: OverlayLayerProps): ReactElement {
  const { key, content, isClosing } = entry;
  const exit = useMemo(() => ({ isClosing, finishExit: () => onExited(key) }), [isClosing, key, onExited]);
  return (
    <View aria-hidden={!isTop} collapsable={false} style={[styles.layer, isClosing && styles.closing]}>
      <OverlayExitContext value={exit}>{content}</OverlayExitContext>
    </View>
  );
});

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});
