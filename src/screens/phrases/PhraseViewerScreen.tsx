import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { Columns } from '@/components/layout/Columns';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getLanguage } from '@/domain/phrases/languages';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { TextVariant } from '@/theme/typography';

import { PhraseText } from './PhraseText';
import { SpeechErrorBanner } from './SpeechErrorBanner';
import { usePhraseSpeech } from './usePhraseSpeech';

const SLOW_RATE = 0.6;
const MAX_LARGEST_TEXT_LENGTH = 28;
/** At the largest size such a word is wider than a small phone. Scripts without case wrap anywhere. */
const LONG_WORD_PATTERN = /[\p{Lu}\p{Ll}]{10}/u;

function selectTextVariant(text: string): TextVariant {
  const isShort = text.length <= MAX_LARGEST_TEXT_LENGTH && !LONG_WORD_PATTERN.test(text);
  return isShort ? 'phraseLargest' : 'phraseLarge';
}

/** Shows one phrase in large type, for another person to read. */
export function PhraseViewerScreen({ navigation, route }: RootScreenProps<'PhraseViewer'>): ReactElement {
  const { t } = useTranslation('phrases');
  const { platform } = useServices();
  const styles = useStyles();
  const { getStatus, speakPhrase, stopSpeaking } = usePhraseSpeech();
  const [isFlipped, setIsFlipped] = useState(false);
  const { phrase } = route.params;
  const status = getStatus(phrase);
  const isSpeaking = status === 'speaking';

  return (
    <Screen>
      <ScreenHeader
        title={getLanguage(phrase.lang).name}
        leading="close"
        actions={
          <IconButton
            icon="pencil-outline"
            label={t('editor.editTitle')}
            onPress={() => navigation.replace('PhraseEditor', route.params)}
          />
        }
      />
      <ScrollContent contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <View style={[styles.target, isFlipped && styles.flipped]}>
            <PhraseText
              selectable
              variant={selectTextVariant(phrase.target)}
              align="center"
              allowFontScaling={false}
              accessibilityLanguage={phrase.lang}
            >
              {phrase.target}
            </PhraseText>
          </View>
          <View style={styles.caption}>
            {!!phrase.transliteration && (
              <Text variant="heading" color="primary" align="center">
                {phrase.transliteration}
              </Text>
            )}
            <Text color="textMuted" align="center">
              {phrase.source}
            </Text>
          </View>
        </Card>
      </ScrollContent>
      <Footer note={platform === 'ios' && status !== 'missingVoice' ? t('viewer.silentMode') : undefined}>
        <SpeechErrorBanner status={status} languageTag={phrase.lang} />
        <View style={styles.controls}>
          <IconButton
            icon="screen-rotation"
            label={t(isFlipped ? 'viewer.flipBack' : 'viewer.flip')}
            variant={isFlipped ? 'primary' : 'tinted'}
            onPress={() => setIsFlipped(!isFlipped)}
          />
          <View style={styles.playButtons}>
            <Columns>
              <Button
                variant="outlined"
                icon="tortoise"
                label={t('viewer.playSlowly')}
                onPress={() => speakPhrase(phrase, SLOW_RATE)}
              />
              <Button
                icon={isSpeaking ? 'stop' : 'volume-high'}
                label={t(isSpeaking ? 'viewer.stop' : 'viewer.play')}
                onPress={isSpeaking ? stopSpeaking : () => speakPhrase(phrase)}
              />
            </Columns>
          </View>
        </View>
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  content: { paddingBottom: spacing.lg },
  card: { flexGrow: 1, gap: spacing.lg, borderRadius: radii.sheet },
  target: { flexGrow: 1, justifyContent: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  playButtons: { flex: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  caption: {
    gap: spacing.xxs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
