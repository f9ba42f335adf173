import type { CostLine } from '@/api/types';
import { IsAmount, IsText, MoneyForm, readAmountMinor } from '@/components/fields/validators';
import type { RecordFields } from '@/domain/changes/types';
import { limits } from '@/domain/limits';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import { i18n } from '@/i18n/i18n';

export class CostLineForm extends MoneyForm {
  @IsText(limits.titleLength, () => i18n.t('budget:editor.labelRequired'))
  label = '';

  @IsAmount()
  amount = '';

  date: string | null = null;
}

export function buildCostLineValues(costLine: Partial<CostLine>, money: MoneyFormatter): CostLineForm {
  const { label = '', amountMinor = null, date = null } = costLine;
  const amount = amountMinor === null ? '' : money.formatNumber(amountMinor);
  return { label, amount, date, currency: money.currency, languageTag: money.languageTag };
}

export function toCostLineFields(values: CostLineForm, tripCurrency: string): RecordFields<'costLines'> {
  return {
    label: values.label,
    date: values.date,
    amountMinor: readAmountMinor(values.amount, values, tripCurrency),
  };
}
