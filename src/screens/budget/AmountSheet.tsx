import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Sheet } from '@/components/feedback/Sheet';
import { MoneyField } from '@/components/fields/MoneyField';
import { useGuardedClose } from '@/components/fields/useUnsavedChangesGuard';
import { findAmountError, readAmountMinor } from '@/components/fields/validators';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface AmountSheetProps {
  title: string;
  /** Shown below the last field. */
  hint: string;
  currency: string;
  fields: { label: string; amountMinor: number | null }[];
  /** Receives one amount per entry of `fields`; null for a blank one. Returning false keeps the sheet open. */
  onSave: (amountsMinor: (number | null)[]) => boolean;
  onClose: () => void;
}

export function AmountSheet({
  title,
  hint,
  currency,
  fields,
  onSave,
  onClose,
}: AmountSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoneyFormatter(currency);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [entries, setEntries] = useState(() =>
    fields.map(({ label, amountMinor }) => {
      const initialText = amountMinor === null ? '' : money.formatNumber(amountMinor);
      return { label, initialText, text: initialText };
    }),
  );
  const isDirty = entries.some(({ text, initialText }) => text !== initialText);
  const requestClose = useGuardedClose(isDirty, onClose);

  function setText(index: number, text: string): void {
    setEntries(entries.map((entry, entryIndex) => (entryIndex === index ? { ...entry, text } : entry)));
  }

  function submitAmounts(): void {
    setHasSubmitted(true);
    if (entries.some(({ text }) => findAmountError(text, money))) return;
    const isSaved = onSave(entries.map(({ text }) => readAmountMinor(text, money)));
    if (isSaved) onClose();
  }

  return (
    <Sheet
      isVisible
      title={title}
      footer={<Button label={t('save')} onPress={submitAmounts} />}
      onClose={requestClose}
    >
      <View style={styles.fields}>
        {entries.map(({ label, text }, index) => (
          <MoneyField
            key={index}
            label={label}
            currency={currency}
            value={text}
            hint={index === entries.length - 1 ? hint : undefined}
            error={hasSubmitted ? findAmountError(text, money) : undefined}
            autoFocus={index === 0}
            selectTextOnFocus
            onChangeText={(nextText) => setText(index, nextText)}
            onSubmitEditing={submitAmounts}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ fields: { gap: spacing.lg } }));
