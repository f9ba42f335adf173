import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/core/TextField';
import { getMinorUnitDigits, getNarrowSymbol } from '@/domain/money/currencies';

interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/** Holds the text as typed. `IsAmount` validates it and `readAmountMinor` converts it. */
export function MoneyField({ currency, ...textFieldProps }: MoneyFieldProps): ReactElement {
  return (
    <TextField
      prefix={getNarrowSymbol(currency)}
      inputMode={getMinorUnitDigits(currency) > 0 ? 'decimal' : 'numeric'}
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
