import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useTheme } from '@/theme/useTheme';

import { Screen } from './Screen';
import { useScrollContentStyles } from './ScrollContent';
import { useBottomInset } from './useBottomInset';

interface FormScreenProps {
  /** A `ScreenHeader`. */
  header: ReactNode;
  /** A `Footer`, which stays above the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen that keeps the focused field and its footer clear of the keyboard. */
export function FormScreen({ header, footer, scrollViewRef, children }: FormScreenProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useScrollContentStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </Screen>
  );
}
