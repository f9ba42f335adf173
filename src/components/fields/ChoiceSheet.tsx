import { partition, sortBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RadioRow } from '@/components/core/RadioRow';
import { SearchField } from '@/components/core/SearchField';
import { Text } from '@/components/core/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Sheet } from '@/components/feedback/Sheet';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { createChoiceSearch, type Choice } from './searchChoices';

interface ChoiceListProps {
  searchLabel: string;
  choices: Choice[];
  /** The values that are listed first, in this order, under a heading of their own. */
  suggestedValues?: string[];
  value: string;
  /** Returns the text at the end of a row. It is called only for rendered rows. */
  getDetail?: (value: string) => string;
  onChange: (value: string) => void;
}

interface ChoiceSheetProps extends ChoiceListProps {
  title: string;
  onClose: () => void;
}

/** Selects one entry of a long, searchable list. */
export function ChoiceSheet({ title, onChange, onClose, ...listProps }: ChoiceSheetProps): ReactElement {
  return (
    <Sheet isVisible isFullHeight title={title} onClose={onClose}>
      <ChoiceList
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
        {...listProps}
      />
    </Sheet>
  );
}

function ChoiceList({
  searchLabel,
  choices,
  suggestedValues = [],
  value,
  getDetail,
  onChange,
}: ChoiceListProps): ReactElement {
  const { t } = useTranslation('fields');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const searchChoices = useMemo(() => createChoiceSearch(choices), [choices]);
  const matches = searchChoices(query);
  const [suggestions, otherMatches] = partition(matches, (choice) => suggestedValues.includes(choice.value));
  const sections =
    query === '' && suggestions.length > 0
      ? [
          {
            title: t('choices.suggested'),
            data: sortBy(suggestions, [(choice) => suggestedValues.indexOf(choice.value)]),
          },
          { title: t('choices.others'), data: otherMatches },
        ]
      : [{ title: '', data: matches }];

  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} style={styles.search} />
      {matches.length === 0 ? (
        <EmptyState
          illustration="search"
          title={t('choices.emptyTitle')}
          message={t('choices.emptyMessage')}
        />
      ) : (
        <SectionList
          role="radiogroup"
          sections={sections}
          keyExtractor={(choice) => choice.value}
          initialNumToRender={14}
          windowSize={5}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          keyboardShouldPersistTaps="handled"
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) =>
            section.title ? (
              <Text role="heading" variant="label" color="textMuted" style={styles.heading}>
                {section.title}
              </Text>
            ) : null
          }
          renderItem={({ item: choice }) => (
            <RadioRow
              title={choice.title}
              subtitle={choice.subtitle}
              value={getDetail?.(choice.value)}
              isSelected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
