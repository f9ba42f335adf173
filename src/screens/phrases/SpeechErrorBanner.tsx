import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { getLanguage } from '@/domain/phrases/languages';
import { useServices } from '@/services/ServicesContext';

import type { SpeechStatus } from './usePhraseSpeech';

interface SpeechErrorBannerProps {
  status: SpeechStatus;
  languageTag: string;
  style?: StyleProp<ViewStyle>;
}

export function SpeechErrorBanner({
  status,
  languageTag,
  style,
}: SpeechErrorBannerProps): ReactElement | null {
  const { t } = useTranslation('phrases');
  const { platform } = useServices();
  if (status === 'idle' || status === 'speaking') return null;

  // Android also lists voices that are not downloaded, so a failure gets the same instructions.
  return (
    <Banner
      tone="warning"
      icon="volume-off"
      isAnnounced
      title={t(`speech.${status}`, { language: getLanguage(languageTag).name })}
      message={t(`speech.voiceInstructions.${platform}`)}
      style={style}
    />
  );
}
