import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftRequest } from '@/api/ai';
import { NETWORK_ERROR_CODE } from '@/api/ApiError';
import { Button } from '@/components/core/Button';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { Columns } from '@/components/layout/Columns';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useServices } from '@/services/ServicesContext';
import { useAiAvailability } from '@/state/aiStatus';
import { usePushPermission } from '@/state/push';

import { FailureBanner } from '../FailureBanner';
import { useAiNotice } from '../useAiNotice';
import { DestinationAndDates } from './DestinationAndDates';
import { buildDraftValues, DraftForm, toDraftRequest } from './draftForm';
import { ModeButton } from './ModeButton';
import { PreferenceFields } from './PreferenceFields';

export function AiDraftScreen({ navigation, route }: RootScreenProps<'AiDraft'>): ReactElement {
  const { t } = useTranslation(['ai', 'common', 'trips']);
  const { createId, locale } = useServices();
  const isNarrowScreen = useIsNarrowScreen();
  const { errorCode, hasWebSearch } = useAiAvailability();
  const { runAfterNotice, noticeSheet } = useAiNotice();
  const { shouldRequestPermission, requestPermission } = usePushPermission();
  const form = useForm({
    formClass: DraftForm,
    initialValues: buildDraftValues(locale, route.params?.input),
    onSubmit: (values) => runAfterNotice(() => startDraft(toDraftRequest(values))),
  });
  // The form stays under the job's screen, so that a failure or Cancel returns to the same input.
  const isFocused = useIsFocused();
  useUnsavedChangesGuard(form.dirty && isFocused);

  function startDraft(request: DraftRequest): void {
    // A second tap can arrive before the job's screen covers this one.
    if (!navigation.isFocused()) return;
    if (request.mode === 'quality' && shouldRequestPermission) requestPermission();
    navigation.navigate('AiDraftJob', { jobId: createId(), request });
  }

  async function submitInMode(mode: DraftRequest['mode']): Promise<void> {
    await form.setFieldValue('mode', mode, false);
    await form.submitForm();
  }

  const footer = (
    <Footer note={form.errorSummary}>
      {errorCode && <FailureBanner code={errorCode} />}
      {errorCode === NETWORK_ERROR_CODE && (
        <Button icon="creation" label={t('common:offline')} isDisabled onPress={noop} />
      )}
      {errorCode && errorCode !== NETWORK_ERROR_CODE && (
        <Button icon="plus" label={t('trips:newTrip')} onPress={() => navigation.replace('TripEditor')} />
      )}
      {!errorCode && (
        <Columns>
          <ModeButton
            label={t('modes.quality')}
            hint={t(hasWebSearch ? 'modeHints.quality' : 'modeHints.noWebSearch')}
            icon={isNarrowScreen ? undefined : 'web'}
            variant="tinted"
            isDisabled={!hasWebSearch}
            onPress={() => submitInMode('quality')}
          />
          <ModeButton
            label={t('modes.fast')}
            hint={t('modeHints.fast')}
            icon={isNarrowScreen ? undefined : 'lightning-bolt'}
            onPress={() => submitInMode('fast')}
          />
        </Columns>
      )}
    </Footer>
  );

  return (
    <FormScreen header={<SyncStatusHeader title={t('form.title')} leading="close" />} footer={footer}>
      <DestinationAndDates form={form} />
      <PreferenceFields form={form} />
      {noticeSheet}
    </FormScreen>
  );
}
