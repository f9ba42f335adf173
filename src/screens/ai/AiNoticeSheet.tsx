import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Sheet } from '@/components/feedback/Sheet';
import { Columns } from '@/components/layout/Columns';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

interface AiNoticeSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

interface NoticeRowProps {
  icon: IconName;
  title: string;
  message: string;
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
      <NoticeRow icon="creation" title={t('notice.sentTitle')} message={t('notice.sent')} />
      <NoticeRow icon="lock-outline" title={t('notice.neverSentTitle')} message={t('notice.neverSent')} />
      <NoticeRow icon="eye-check-outline" title={t('notice.checkTitle')} message={t('notice.check')} />
    </Sheet>
  );
}

function NoticeRow({ icon, title, message }: NoticeRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} color="primary" />
      </View>
      <View style={styles.texts}>
        <Text variant="subheading">{title}</Text>
        <Text variant="footnote" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.xs },
  icon: { padding: 10, borderRadius: radii.control, backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: spacing.xxs },
}));
