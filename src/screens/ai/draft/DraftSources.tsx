import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { getLinkHost } from '@/domain/links/links';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function DraftSources({ items }: { items: Item[] }): ReactElement {
  const { t } = useTranslation('ai');
  const openWebPage = useOpenWebPage();
  const styles = useStyles();
  const sources = items.flatMap((item) => item.links.map((url) => ({ url, title: item.title })));

  return (
    <Section title={t('draft.sources')} style={styles.section}>
      <ListCard>
        {uniqBy(sources, ({ url }) => url).map(({ url, title }) => (
          <ListRow
            key={url}
            role="link"
            title={title}
            subtitle={getLinkHost(url)}
            trailing={<Icon name="open-in-new" color="textMuted" />}
            onPress={() => openWebPage(url)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ section: { paddingTop: spacing.xl } }));
