import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { CoverScene } from '@/components/covers/CoverScene';
import { Banner } from '@/components/feedback/Banner';
import { useForm } from '@/components/fields/useForm';
import { Satisfies } from '@/components/fields/validators';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { formatInviteCode, parseInviteCode } from '@/domain/invites/inviteCodes';
import { i18n } from '@/i18n/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useIsOnline } from '@/state/connectivity';
import { useJoinTrip } from '@/state/members';
import { usePushPermission } from '@/state/push';
import { useTheme } from '@/theme/useTheme';

import { CoverCard } from './CoverCard';

class JoinForm {
  @Satisfies((text: string) => (parseInviteCode(text) ? undefined : i18n.t('members:join.malformed')))
  codeText = '';
}

export function JoinTripScreen({ navigation, route }: RootScreenProps<'JoinTrip'>): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const paletteName = useTheme().isDark ? 'moonlight' : 'ocean';
  const isOnline = useIsOnline();
  const { shouldRequestPermission, requestPermission } = usePushPermission();
  const { mutate: acceptInvite, reset: clearError, error, isPending } = useJoinTrip();

  function joinTrip(codeText: string): void {
    const code = parseInviteCode(codeText);
    if (!code || !isOnline) return;
    // On a small phone the keyboard would cover the error banner.
    Keyboard.dismiss();
    acceptInvite(code, {
      onSuccess({ trip }) {
        navigation.replace('Trip', { tripId: trip.id });
        if (shouldRequestPermission) requestPermission();
      },
    });
  }

  const form = useForm({
    formClass: JoinForm,
    initialValues: { codeText: '' },
    onSubmit: ({ codeText }) => joinTrip(codeText),
  });

  const joinFromLink = useEffectEvent((code: string) => {
    void form.setValues({ codeText: formatInviteCode(code) });
    joinTrip(code);
  });
  // A link that is opened offline joins on reconnect.
  useEffect(() => {
    if (route.params?.code) joinFromLink(route.params.code);
  }, [route.params, isOnline]);

  function changeCodeText(text: string): void {
    const code = parseInviteCode(text);
    void form.setFieldValue('codeText', code ? formatInviteCode(code) : text);
    if (route.params?.code) navigation.setParams({ code: undefined });
    if (error) clearError();
  }

  return (
    <FormScreen
      header={<SyncStatusHeader title={t('join.title')} />}
      footer={
        <Footer note={isOnline ? undefined : t('join.offline')}>
          <Button
            icon={isOnline ? undefined : 'cloud-off-outline'}
            label={t(isOnline ? 'join.submit' : 'common:offline')}
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={form.submitForm}
          />
        </Footer>
      }
    >
      <CoverCard
        title={t('join.heading')}
        cover={<CoverScene sceneName="hills" paletteName={paletteName} />}
        paletteName={paletteName}
      >
        <TextField
          label={t('join.label')}
          hint={error ? undefined : t('join.hint')}
          icon="ticket-confirmation-outline"
          placeholder={t('join.placeholder')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={!route.params?.code}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
          {...form.bindText('codeText')}
          onChangeText={changeCodeText}
        />
        {error && isOnline && <JoinErrorBanner error={error} />}
      </CoverCard>
    </FormScreen>
  );
}

function JoinErrorBanner({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('members');
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'platform_mismatch'))
    return <Banner tone="danger" title={t('join.otherPlatform')} message={message} />;
  if (!hasErrorCode(error, 'invite_invalid')) return <Banner tone="danger" message={message} />;
  return <Banner tone="danger" title={message} message={t('join.invalidHelp')} />;
}
