import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/core/Field';
import { IconButton } from '@/components/core/IconButton';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { formatLink } from '@/domain/links/links';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface LinkListProps {
  value: string[];
  error?: string;
  hint?: string;
  onChange: (urls: string[]) => void;
}

export function LinkList({ value: urls, onChange, ...fieldProps }: LinkListProps): ReactElement {
  const { t } = useTranslation('items');
  const openWebPage = useOpenWebPage();
  const styles = useStyles();
  return (
    <Field label={t('links.label')} {...fieldProps}>
      <ListCard>
        {urls.map((url) => (
          <View key={url} style={styles.row}>
            <ListRow
              role="link"
              icon="link-variant"
              color="primary"
              title={formatLink(url)}
              onPress={() => openWebPage(url)}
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
      </ListCard>
    </Field>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: { flex: 1, paddingRight: 0 },
}));
