import { useState, type ReactElement } from 'react';

import { FieldButton } from '@/components/core/FieldButton';
import { getNarrowSymbol } from '@/domain/money/currencies';

import { CurrencySheet } from './CurrencySheet';

interface CurrencyFieldProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  isDisabled?: boolean;
  onChange: (currency: string) => void;
}

export function CurrencyField({ value, onChange, ...fieldProps }: CurrencyFieldProps): ReactElement {
  const symbol = getNarrowSymbol(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        value={symbol === value ? value : `${value} (${symbol})`}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <CurrencySheet
          title={fieldProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
