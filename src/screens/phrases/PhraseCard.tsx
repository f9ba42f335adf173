import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Phrase } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { getLanguage } from '@/domain/phrases/languages';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { PhraseText } from './PhraseText';
import { SpeechErrorBanner } from './SpeechErrorBanner';
import type { PhraseSpeech } from './usePhraseSpeech';

interface PhraseCardProps {
  phrase: Phrase;
  speech: PhraseSpeech;
  showsLanguage: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function PhraseCard({
  phrase,
  speech,
  showsLanguage,
  ...pressHandlers
}: PhraseCardProps): ReactElement {
  const { t } = useTranslation(['phrases', 'sync']);
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isUnsynced = useIsRecordUnsynced(phrase.tripId, phrase.id);
  const isPrivate = phrase.tripId === null;
  const status = speech.getStatus(phrase);
  const isSpeaking = status === 'speaking';

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <Touchable accessibilityHint={t('card.hint')} style={styles.texts} {...pressHandlers}>
          <Text variant="footnote" color="textMuted" numberOfLines={3}>
            {phrase.source}
          </Text>
          <PhraseText variant="phrase" numberOfLines={6} accessibilityLanguage={phrase.lang}>
            {phrase.target}
          </PhraseText>
          {!!phrase.transliteration && (
            <Text variant="footnote" color="primary" numberOfLines={2}>
              {phrase.transliteration}
            </Text>
          )}
          {(showsLanguage || isPrivate || isUnsynced) && (
            <View style={styles.badges}>
              {showsLanguage && <Badge label={getLanguage(phrase.lang).name} />}
              {isPrivate && <Badge icon="lock-outline" label={t('scopes.private')} />}
              {isUnsynced && <Badge icon="cloud-upload-outline" label={t('sync:waitingToSync')} />}
            </View>
          )}
        </Touchable>
        <IconButton
          icon={isSpeaking ? 'stop' : 'volume-high'}
          label={t(isSpeaking ? 'card.stop' : 'card.play', { source: phrase.source })}
          variant={isSpeaking ? 'primary' : 'tinted'}
          size={isNarrowScreen ? 'small' : 'medium'}
          onPress={isSpeaking ? speech.stopSpeaking : () => speech.speakPhrase(phrase)}
        />
      </View>
      <SpeechErrorBanner status={status} languageTag={phrase.lang} style={styles.banner} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  texts: {
    flex: 1,
    gap: spacing.xxs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm, borderRadius: radii.control },
}));
