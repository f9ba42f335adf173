import { compact, sortBy, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { currencies, findCurrency } from '@/domain/money/currencies';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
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

function listChoices(firstCodes: string[]): Choice[] {
  return uniq([...compact(firstCodes.map(findCurrency)), ...sortBy(currencies, ['code'])]).map(
    ({ code, name, countries }) => ({ value: code, title: code, subtitle: name, keywords: countries }),
  );
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('fields');
  const { currencyCode, languageTag } = useServices().locale;
  const [choices] = useState(() => listChoices(compact([props.value, currencyCode, ...COMMON_CURRENCIES])));

  function getSymbol(currency: string): string {
    const { symbol } = getMoneyFormatter(currency, languageTag);
    return symbol === currency ? '' : symbol;
  }

  return (
    <ChoiceSheet searchLabel={t('currency.search')} choices={choices} getDetail={getSymbol} {...props} />
  );
}
