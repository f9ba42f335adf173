import { memoize } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { FieldButton } from '@/components/core/FieldButton';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { formatTripDay } from '@/components/fields/formatTripDay';
import type { Choice } from '@/components/fields/searchChoices';
import type { ItemSource } from '@/domain/collection/types';
import { i18n } from '@/i18n/i18n';
import { getOptionName } from '@/screens/branches/optionNames';

import { describeSource, joinLabels } from '../describeSource';

const NO_ITEM_VALUE = '';

interface LinkedItemFieldProps {
  trip: Trip;
  sources: ItemSource[];
  /** An item ID. */
  value: string | null;
  onChange: (itemId: string | null) => void;
}

function listChoices(sources: ItemSource[], trip: Trip): Choice[] {
  const formatDay = memoize((date: string) => formatTripDay(date, trip));
  const itemChoices = sources.map(({ item, date, branchOption }) => ({
    value: item.id,
    title: item.title,
    subtitle: joinLabels([
      formatDay(date),
      branchOption?.node.branch.label,
      branchOption && getOptionName(branchOption.option),
    ]),
    keywords: [],
  }));
  const noItemTitle = i18n.t('collection:todoSheet.noItem');
  return [{ value: NO_ITEM_VALUE, title: noItemTitle, subtitle: '', keywords: [] }, ...itemChoices];
}

export function LinkedItemField({ trip, sources, value, onChange }: LinkedItemFieldProps): ReactElement {
  const { t } = useTranslation('collection');
  const [isOpen, setIsOpen] = useState(false);
  const linkedSource = sources.find(({ id }) => id === value);

  return (
    <>
      <FieldButton
        icon="link-variant"
        label={t('todoSheet.item')}
        placeholder={t('todoSheet.noItem')}
        value={linkedSource ? describeSource(linkedSource, trip) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('todoSheet.selectItem')}
          searchLabel={t('todoSheet.searchItems')}
          choices={listChoices(sources, trip)}
          value={value ?? NO_ITEM_VALUE}
          onChange={(itemId) => onChange(itemId === NO_ITEM_VALUE ? null : itemId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
