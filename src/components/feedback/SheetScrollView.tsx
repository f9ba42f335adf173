import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

/** Leaves room for the error text below a field. */
const FOCUSED_INPUT_MARGIN = 32;

interface SheetScrollViewProps {
  isKeyboardVisible: boolean;
  bottomInset: number;
  onContentHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The body of a sheet. It keeps the focused input in view as the keyboard shrinks it. */
export function SheetScrollView({
  isKeyboardVisible,
  bottomInset,
  onContentHeightChange,
  children,
}: SheetScrollViewProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout: viewport } }: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(top + height + FOCUSED_INPUT_MARGIN - viewport.height, 0);
        scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onLayout={revealFocusedInput}
      onContentSizeChange={(_width, height) => onContentHeightChange(height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
}));
