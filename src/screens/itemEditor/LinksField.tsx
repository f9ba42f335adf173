import { union, without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/core/Field';
import { IconButton } from '@/components/core/IconButton';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { limits } from '@/domain/limits';
import { formatLink } from '@/domain/links/links';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { LinkSheet } from './LinkSheet';

interface LinksFieldProps {
  value: string[];
  error?: string;
  onChange: (urls: string[]) => void;
}

export function LinksField({ value: urls, error, onChange }: LinksFieldProps): ReactElement {
  const { t } = useTranslation('items');
  const { links } = useServices();
  const styles = useStyles();
  const [isAdding, setIsAdding] = useState(false);
  const isFull = urls.length >= limits.linksPerItem;

  return (
    <Field
      label={t('links.label')}
      error={error}
      hint={isFull ? t('links.limit', { count: limits.linksPerItem }) : undefined}
    >
      <ListCard>
        {urls.map((url) => (
          <View key={url} style={styles.row}>
            <ListRow
              role="link"
              icon="link-variant"
              title={formatLink(url)}
              onPress={() => links.openWebPage(url)}
              style={styles.link}
            />
            <IconButton
              icon="close"
              label={t('links.remove', { link: formatLink(url) })}
              variant="plain"
              onPress={() => onChange(without(urls, url))}
            />
          </View>
        ))}
        {!isFull && (
          <ListRow icon="plus" color="primary" title={t('links.add')} onPress={() => setIsAdding(true)} />
        )}
      </ListCard>
      {isAdding && (
        <LinkSheet onAdd={(url) => onChange(union(urls, [url]))} onClose={() => setIsAdding(false)} />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: { flex: 1, paddingRight: 0 },
}));
