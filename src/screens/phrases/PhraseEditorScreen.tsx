import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import { IconButton } from '@/components/core/IconButton';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { TextField } from '@/components/core/TextField';
import { Banner } from '@/components/feedback/Banner';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import {
  buildDeleteEdit,
  buildSaveEdit,
  type PhraseEdit,
  type PhraseScope,
} from '@/domain/phrases/phraseEdits';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useServices } from '@/services/ServicesContext';

import { LanguageField } from './LanguageField';
import { buildPhraseValues, PhraseForm, toPhraseDraft } from './phraseForm';
import { useApplyPhraseEdit } from './useApplyPhraseEdit';

const SCOPES: PhraseScope[] = ['trip', 'private'];

export function PhraseEditorScreen({ navigation, route }: RootScreenProps<'PhraseEditor'>): ReactElement {
  const { t } = useTranslation(['phrases', 'common']);
  const { createId } = useServices();
  const { tripId, phrase } = route.params;
  const applyPhraseEdit = useApplyPhraseEdit(tripId);
  const form = useForm({
    formClass: PhraseForm,
    initialValues: buildPhraseValues(route.params),
    onSubmit: savePhrase,
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty);

  function applyAndClose(edit: PhraseEdit, message: string): void {
    if (!applyPhraseEdit(edit, message)) return;
    disableGuard();
    navigation.goBack();
  }

  function savePhrase(values: PhraseForm): void {
    applyAndClose(buildSaveEdit(phrase, toPhraseDraft(values), createId), t('editor.saved'));
  }

  const deleteButton = phrase && (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={t('editor.delete')}
      onPress={() => applyAndClose(buildDeleteEdit(phrase), t('editor.deleted'))}
    />
  );

  return (
    <FormScreen
      header={
        <SyncStatusHeader
          title={t(phrase ? 'editor.editTitle' : 'editor.newTitle')}
          leading="close"
          actions={deleteButton}
        />
      }
      footer={
        <Footer note={form.errorSummary}>
          <Button label={t('common:save')} onPress={form.submitForm} />
        </Footer>
      }
    >
      <LanguageField {...form.bindValue('lang')} />
      <TextField
        multiline
        label={t('editor.source')}
        placeholder={t('editor.sourcePlaceholder')}
        {...form.bindText('source')}
      />
      <TextField
        multiline
        label={t('editor.target')}
        placeholder={t('editor.targetPlaceholder')}
        {...form.bindText('target')}
      />
      <TextField
        label={t('editor.transliteration')}
        hint={t('editor.transliterationHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindText('transliteration')}
      />
      {tripId === null ? (
        <Banner icon="lock-outline" message={t('scopeHints.private')} />
      ) : (
        <Field label={t('editor.scope')} hint={t(`scopeHints.${form.values.scope}`)}>
          <SegmentedControl
            label={t('editor.scope')}
            segments={SCOPES.map((scope) => ({ value: scope, label: t(`scopes.${scope}`) }))}
            {...form.bindValue('scope')}
          />
        </Field>
      )}
    </FormScreen>
  );
}
