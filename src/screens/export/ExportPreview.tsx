import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { SwitchRow } from '@/components/core/SwitchRow';
import { Banner } from '@/components/feedback/Banner';
import { Footer, FooterNote } from '@/components/layout/Footer';
import { listBookedItems } from '@/domain/branches/choices';
import type { Timeline } from '@/domain/timeline/types';
import { useServices } from '@/services/ServicesContext';
import { useIsOnline } from '@/state/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { usePrintJob } from './usePrintJob';

export function ExportPreview({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const { printer, fileSharer, HtmlView } = useServices();
  const isOnline = useIsOnline();
  const styles = useStyles();
  const [includesCodes, setIncludesCodes] = useState(false);
  const printJob = usePrintJob(timeline, includesCodes);
  const hasCodes = timeline.days.some((day) => listBookedItems(day.nodes).length > 0);

  const sharing = useMutation({
    mutationFn: async () => fileSharer.sharePdf(await printer.printToPdf(printJob), printJob.fileName),
  });

  return (
    <>
      <View style={styles.page}>
        <HtmlView html={printJob.html} accessibilityLabel={t('preview')} />
      </View>
      <Footer>
        {sharing.isError && <Banner tone="danger" message={t('failed')} />}
        {hasCodes && (
          <SwitchRow
            isPadded={false}
            title={t('codes.title')}
            subtitle={t('codes.subtitle')}
            isChecked={includesCodes}
            onChange={setIncludesCodes}
          />
        )}
        {!isOnline && <FooterNote note={t('offlineNote')} />}
        <Button
          icon={isOnline ? 'export-variant' : 'cloud-off-outline'}
          label={isOnline ? t('share') : t('common:offline')}
          isDisabled={!isOnline}
          isLoading={sharing.isPending}
          onPress={sharing.mutate}
        />
      </Footer>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  page: {
    flex: 1,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
}));
