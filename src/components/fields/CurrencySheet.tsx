import { compact, sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { currencies, getNarrowSymbol } from '@/domain/money/currencies';
import { useServices } from '@/services/ServicesContext';

import { ChoiceSheet } from './ChoiceSheet';
import type { Choice } from './searchChoices';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY'];

interface CurrencySheetProps {
  title: string;
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

function listChoices(): Choice[] {
  return sortBy(currencies, ['name']).map(({ code, name, countries }) => ({
    value: code,
    title: name,
    subtitle: '',
    keywords: [code, getNarrowSymbol(code), ...countries],
  }));
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('fields');
  const { currencyCode } = useServices().locale;
  const [choices] = useState(listChoices);
  return (
    <ChoiceSheet
      searchLabel={t('currency.search')}
      choices={choices}
      suggestedValues={compact([props.value, currencyCode, ...COMMON_CURRENCIES])}
      getDetail={(code) => code}
      {...props}
    />
  );
}
