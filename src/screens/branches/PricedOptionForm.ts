import { IsAmount, IsText, MoneyForm, Satisfies } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import { i18n } from '@/i18n/i18n';

/** A price is stored on an item that takes the option's name, so a price requires a name. */
export class PricedOptionForm extends MoneyForm {
  @IsText(limits.titleLength)
  @Satisfies((name: string, { price }: PricedOptionForm) =>
    name === '' && price.trim() !== '' ? i18n.t('branches:form.nameRequired') : undefined,
  )
  name = '';

  @IsAmount()
  price = '';
}

export function createBlankOption({ currency, languageTag }: MoneyForm): PricedOptionForm {
  return { currency, languageTag, name: '', price: '' };
}
