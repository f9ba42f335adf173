import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { TextField } from '@/components/core/TextField';
import { Banner } from '@/components/feedback/Banner';
import { Illustration } from '@/components/feedback/Illustration';
import { useForm } from '@/components/fields/useForm';
import { Satisfies } from '@/components/fields/validators';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { formatInviteCode, parseInviteCode } from '@/domain/invites/inviteCodes';
import { i18n } from '@/i18n/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/state/connectivity';
import { useJoinTrip } from '@/state/members';
import { usePushPermission } from '@/state/push';
import { createThemedStyles } from '@/theme/createThemedStyles';

class JoinForm {
  @Satisfies((text: string) => (parseInviteCode(text) ? undefined : i18n.t('members:join.malformed')))
  codeText = '';
}

export function JoinTripScreen({ navigation, route }: RootScreenProps<'JoinTrip'>): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { shouldRequestPermission, requestPermission } = usePushPermission();
  const { mutate, error, isPending } = useJoinTrip();

  function joinTrip(codeText: string): void {
    const code = parseInviteCode(codeText);
    if (!code) return;
    mutate(code, {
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
  useEffect(() => {
    if (route.params?.code) joinFromLink(route.params.code);
  }, [route.params]);

  return (
    <FormScreen
      header={<ScreenHeader title={t('join.title')} />}
      footer={
        <Footer note={isOnline ? undefined : t('join.offline')}>
          <Button
            label={t(isOnline ? 'join.submit' : 'common:offline')}
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={form.submitForm}
          />
        </Footer>
      }
    >
      <View style={styles.introduction}>
        <Illustration name="members" />
        {!error && (
          <Text color="textMuted" align="center">
            {t('join.introduction')}
          </Text>
        )}
      </View>
      {error && <JoinErrorBanner error={error} />}
      <TextField
        label={t('join.label')}
        icon="ticket-confirmation-outline"
        placeholder={t('join.placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!route.params?.code}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.bindText('codeText')}
      />
    </FormScreen>
  );
}

function JoinErrorBanner({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('members');
  if (!hasErrorCode(error, 'invite_invalid'))
    return <Banner tone="danger" message={getErrorMessage(error)} />;
  return <Banner tone="danger" title={getErrorMessage(error)} message={t('join.invalidHelp')} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
}));
