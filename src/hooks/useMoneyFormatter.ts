import { getMoneyFormatter, type MoneyFormatter } from '@/domain/money/formatMoney';
import { useServices } from '@/services/ServicesContext';

/** Returns a stable formatter for `currency` in the device's number format. */
export function useMoneyFormatter(currency: string): MoneyFormatter {
  return getMoneyFormatter(currency, useServices().locale.languageTag);
}
