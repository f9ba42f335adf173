import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/core/Button';
import { FieldButton } from '@/components/core/FieldButton';
import { IconButton } from '@/components/core/IconButton';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { FormSkeleton } from '@/components/fields/FormSkeleton';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { IsText } from '@/components/fields/validators';
import { WrappingTextField } from '@/components/fields/WrappingTextField';
import { FieldPair } from '@/components/layout/FieldPair';
import { Columns } from '@/components/layout/Columns';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { Section } from '@/components/layout/Section';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { renameBranch } from '@/domain/branches/editBranches';
import { limits } from '@/domain/limits';
import { formatDate } from '@/domain/time/formatDates';
import { i18n } from '@/i18n/i18n';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { MoveToDaySheet } from '@/screens/timeline/sheets/MoveToDaySheet';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { AddOptionButton } from './AddOptionButton';
import { BranchBoundary, type BranchProps } from './BranchBoundary';
import { DeleteBranchSheet } from './editor/DeleteBranchSheet';
import { OptionEditorCard } from './editor/OptionEditorCard';
import { useScrollToEnd } from './editor/useScrollToEnd';
import { getOptionLimitNote } from './optionLimitNote';
import { useCloseBranchScreens } from './useCloseBranchScreens';

/** A longer label does not fit on one line beside the day. */
const MAX_PAIRED_LABEL_LENGTH = 20;

class BranchForm {
  @IsText(limits.titleLength, () => i18n.t('branches:form.labelRequired'))
  label = '';
}

export function BranchEditorScreen({ route }: RootScreenProps<'BranchEditor'>): ReactElement {
  const { t } = useTranslation('branches');
  const closeBranchScreens = useCloseBranchScreens();
  return (
    <BranchBoundary
      {...route.params}
      header={<SyncStatusHeader title={t('editor.title')} onLeadingPress={closeBranchScreens} />}
      skeleton={<FormSkeleton />}
    >
      {(branch) => <BranchEditor {...branch} />}
    </BranchBoundary>
  );
}

/** Done saves the label. Every other edit applies at once and has its own Undo. */
function BranchEditor({ timeline, node }: BranchProps): ReactElement {
  const { t } = useTranslation(['branches', 'common', 'timeline']);
  const { trip } = timeline.snapshot;
  const navigation = useNavigation();
  const closeBranchScreens = useCloseBranchScreens();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const applyEdit = useUndoableEdit(trip.id);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { requestScroll, handleLayout } = useScrollToEnd(scrollViewRef);
  const [openedBranch] = useState(node.branch);
  const [sheet, setSheet] = useState<'day' | 'delete' | null>(null);
  const hasLongLabel = openedBranch.label.length > MAX_PAIRED_LABEL_LENGTH;

  const form = useForm({
    formClass: BranchForm,
    initialValues: { label: openedBranch.label },
    onSubmit({ label }) {
      applyEdit(renameBranch(openedBranch, label), t('toasts.renamed'));
      disableGuard();
      navigation.goBack();
    },
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty);

  function closeWithoutSaving(): void {
    disableGuard();
    closeBranchScreens();
  }

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      header={
        <SyncStatusHeader
          title={t('editor.title')}
          subtitle={formatTripDay(node.branch.day, trip)}
          actions={
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('editor.delete')}
              onPress={() => setSheet('delete')}
            />
          }
        />
      }
      footer={
        <Footer note={form.errorSummary ?? getOptionLimitNote(node)}>
          <Columns>
            <AddOptionButton timeline={timeline} node={node} onAdded={requestScroll} />
            <Button label={t('common:done')} onPress={form.submitForm} />
          </Columns>
        </Footer>
      }
    >
      <FieldPair isStacked={hasLongLabel || isNarrowScreen}>
        <WrappingTextField
          label={t('editor.label')}
          placeholder={t('editor.labelPlaceholder')}
          {...form.bindText('label')}
        />
        <FieldButton label={t('day')} value={formatDate(node.branch.day)} onPress={() => setSheet('day')} />
      </FieldPair>
      <Section title={t('timeline:branch.options', { count: node.options.length })}>
        <View style={styles.options} onLayout={handleLayout}>
          {node.options.map((option) => (
            <OptionEditorCard key={option.id} timeline={timeline} node={node} option={option} />
          ))}
        </View>
      </Section>
      {sheet === 'day' && <MoveToDaySheet timeline={timeline} node={node} onClose={() => setSheet(null)} />}
      {sheet === 'delete' && (
        <DeleteBranchSheet
          timeline={timeline}
          node={node}
          onDelete={closeWithoutSaving}
          onClose={() => setSheet(null)}
        />
      )}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  options: { gap: spacing.md },
}));
