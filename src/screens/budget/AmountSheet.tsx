import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Sheet } from '@/components/feedback/Sheet';
import { MoneyField } from '@/components/fields/MoneyField';
import { findAmountError, readAmountMinor } from '@/components/fields/validators';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface AmountSheetProps {
  title: string;
  subtitle?: string;
  currency: string;
  fields: { label: string; amountMinor: number | null }[];
  /** Receives one amount per entry of `fields`; null for a blank one. */
  onSave: (amountsMinor: (number | null)[]) => void;
  onClose: () => void;
}

export function AmountSheet({ currency, fields, onSave, ...sheetProps }: AmountSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoneyFormatter(currency);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [entries, setEntries] = useState(() =>
    fields.map(({ label, amountMinor }) => ({
      label,
      text: amountMinor === null ? '' : money.formatNumber(amountMinor),
    })),
  );

  function setText(index: number, text: string): void {
    setEntries(entries.map((entry, entryIndex) => (entryIndex === index ? { ...entry, text } : entry)));
  }

  function submitAmounts(): void {
    setHasSubmitted(true);
    if (entries.some(({ text }) => findAmountError(text, money))) return;
    onSave(entries.map(({ text }) => readAmountMinor(text, money)));
    sheetProps.onClose();
  }

  return (
    <Sheet isVisible footer={<Button label={t('save')} onPress={submitAmounts} />} {...sheetProps}>
      <View style={styles.fields}>
        {entries.map(({ label, text }, index) => (
          <MoneyField
            key={index}
            label={label}
            currency={currency}
            value={text}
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
