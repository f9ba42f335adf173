import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { FieldButton } from '@/components/core/FieldButton';
import { findCurrency } from '@/domain/money/currencies';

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
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        icon="cash-multiple"
        value={compact([value, findCurrency(value)?.name]).join(' · ')}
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
