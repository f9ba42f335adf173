import { plainToInstance, Transform, type ClassConstructor } from 'class-transformer';
import {
  ValidateBy,
  ValidateNested,
  validateSync,
  type ValidationArguments,
  type ValidationError,
} from 'class-validator';
import { setIn, type FormikErrors } from 'formik';

import { limits } from '@/domain/limits';
import { getMinorUnitDigits, rescaleAmount } from '@/domain/money/currencies';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
import { parseAmount } from '@/domain/money/parseAmount';
import { i18n } from '@/i18n/i18n';

import { sanitizeText } from './sanitizeText';

const EXAMPLE_AMOUNT_MINOR = 1250;

/** Declares a rule as a function that returns the message for an invalid value. */
export function Satisfies<Value, Form>(
  findError: (value: Value, form: Form) => string | undefined,
): PropertyDecorator {
  const getMessage = (args?: ValidationArguments): string =>
    findError(args?.value, args?.object as Form) ?? '';
  return ValidateBy({
    name: 'satisfies',
    validator: { validate: (_value, args) => getMessage(args) === '', defaultMessage: getMessage },
  });
}

export function findLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = text.length - maxLength;
  return excessLength > 0 ? i18n.t('fields:errors.tooLong', { maxLength, excessLength }) : undefined;
}

/** Sanitizes the text and limits its length. With `getRequiredMessage` it must also not be blank. */
export function IsText(maxLength: number, getRequiredMessage?: () => string): PropertyDecorator {
  return (target, propertyName) => {
    Transform(({ value }: { value: string }) => sanitizeText(value))(target, propertyName);
    Satisfies((text: string) => (text === '' ? getRequiredMessage?.() : findLengthError(text, maxLength)))(
      target,
      propertyName,
    );
  };
}

/** The base of a form class that uses `IsAmount`. */
export class MoneyForm {
  currency = '';
  languageTag = '';
}

/** Returns the message for `text` if it is neither blank nor a valid amount. */
export function findAmountError(text: string, { currency, languageTag }: MoneyForm): string | undefined {
  const { error } = parseAmount(text, currency, languageTag);
  if (!error) return undefined;
  const { formatAmount, formatNumber } = getMoneyFormatter(currency, languageTag);
  return i18n.t(`fields:amountErrors.${error}`, {
    currency,
    count: getMinorUnitDigits(currency),
    example: formatNumber(EXAMPLE_AMOUNT_MINOR),
    maxAmount: formatAmount(limits.amountMinor),
  });
}

/**
 * Returns the amount in validated `text`, or null if it is blank.
 *
 * @param tripCurrency the currency of the result, which another member can change while the form is open
 */
export function readAmountMinor(
  text: string,
  { currency, languageTag }: MoneyForm,
  tripCurrency = currency,
): number | null {
  const { amountMinor } = parseAmount(text, currency, languageTag);
  return amountMinor === null ? null : rescaleAmount(amountMinor, currency, tripCurrency);
}

export function IsAmount(): PropertyDecorator {
  return Satisfies(findAmountError);
}

/** Validates each entry of an array against `entryClass`. */
export function IsListOf(entryClass: ClassConstructor<object>): PropertyDecorator {
  return (target, propertyName) => {
    // The Type decorator would do the same, but requires the reflect-metadata polyfill.
    Transform(({ value }: { value: object[] }) => plainToInstance(entryClass, value))(target, propertyName);
    ValidateNested()(target, propertyName);
  };
}

function listMessages(errors: ValidationError[], pathPrefix = ''): { path: string; message: string }[] {
  return errors.flatMap(({ property, constraints = {}, children = [] }) => {
    const path = pathPrefix + property;
    const [message] = Object.values(constraints);
    return message ? { path, message } : listMessages(children, `${path}.`);
  });
}

/** Checks `values` against the decorators of `formClass`, and returns one message per invalid field. */
export function validateForm<Values extends object>(
  formClass: ClassConstructor<Values>,
  values: Values,
): FormikErrors<Values> {
  return listMessages(validateSync(plainToInstance(formClass, values))).reduce(
    (errors, { path, message }) => setIn(errors, path, message),
    {},
  );
}
