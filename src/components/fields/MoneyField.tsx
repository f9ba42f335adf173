import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/core/TextField';
import { getMinorUnitDigits } from '@/domain/money/currencies';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/** Holds the text as typed. `IsAmount` validates it and `readAmountMinor` converts it. */
export function MoneyField({ currency, ...textFieldProps }: MoneyFieldProps): ReactElement {
  const { symbol } = useMoneyFormatter(currency);
  return (
    <TextField
      prefix={symbol}
      inputMode={getMinorUnitDigits(currency) > 0 ? 'decimal' : 'numeric'}
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
