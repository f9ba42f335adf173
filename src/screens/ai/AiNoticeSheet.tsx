import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { Columns } from '@/components/layout/Columns';

interface AiNoticeSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

export function AiNoticeSheet({ onContinue, onClose }: AiNoticeSheetProps): ReactElement {
  const { t } = useTranslation('ai');
  return (
    <Sheet
      isVisible
      title={t('notice.title')}
      onClose={onClose}
      footer={
        <Columns>
          <Button label={t('notice.notNow')} variant="outlined" onPress={onClose} />
          <Button label={t('notice.continue')} onPress={onContinue} />
        </Columns>
      }
    >
      <Banner icon="creation" title={t('notice.sentTitle')} message={t('notice.sent')} />
      <Banner
        tone="success"
        icon="lock-outline"
        title={t('notice.neverSentTitle')}
        message={t('notice.neverSent')}
      />
      <Banner
        tone="neutral"
        icon="eye-check-outline"
        title={t('notice.checkTitle')}
        message={t('notice.check')}
      />
    </Sheet>
  );
}
