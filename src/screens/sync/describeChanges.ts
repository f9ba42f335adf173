import { isReorder } from '@/domain/changes/inspectChanges';
import type { AnyResourceChange, RecordChange, Resource, VoteChange } from '@/domain/changes/types';
import { i18n } from '@/i18n/i18n';
import { getItemStyle, kindStyles, type CategoryStyle, type IconName } from '@/theme/icons';

import { FIELD_FORMATS, formatOptionName, type AllFields, type FormatContext } from './fieldFormats';

export interface FieldDescription {
  label: string;
  value: string;
  isTabular?: boolean;
  /** What an update would overwrite. */
  previousValue?: string;
}

export interface ChangeDescription {
  key: string;
  iconStyle: CategoryStyle;
  title: string;
  /** What the change does, such as "New plan". */
  action: string;
  fields: FieldDescription[];
}

const ICON_BY_RESOURCE: Record<Exclude<Resource, 'items'> | 'votes', IconName> = {
  trips: 'bag-suitcase',
  branches: 'source-branch',
  options: 'source-branch',
  votes: 'heart',
  costLines: 'wallet',
  todos: 'checkbox-marked-circle-outline',
  phrases: 'translate',
  albumEntries: 'image-multiple',
  comments: 'comment-text',
};

function getIconStyle(resource: keyof typeof ICON_BY_RESOURCE): CategoryStyle {
  return { ...kindStyles.other, icon: ICON_BY_RESOURCE[resource] };
}

/** Returns the record as the user last saw it. */
function getSeenFields(change: AnyResourceChange): AllFields {
  if (change.action === 'update') return change.baseFields as AllFields;
  return (change.action === 'create' ? change.fields : change.previousFields) as AllFields;
}

function getRecordTitle(change: AnyResourceChange): string {
  const { title, label, name, source, text, placeName, type } = getSeenFields(change);
  if (change.resource === 'albumEntries') return placeName ?? i18n.t(`album:types.${type}`);
  return title || label || name || source || text || i18n.t('sync:values.untitled');
}

function describeFields(change: AnyResourceChange, context: FormatContext): FieldDescription[] {
  if (change.action === 'delete') return [];
  const seenFields = getSeenFields(change);
  const formats = FIELD_FORMATS.filter(
    ({ resource = change.resource, fieldNames }) =>
      resource === change.resource && fieldNames.some((name) => name in change.fields),
  );
  return formats.flatMap(({ label: labelKey, format, emptyValue, isTabular }) => {
    const label = i18n.t(`sync:fields.${labelKey}`);
    const value = format({ ...seenFields, ...change.fields } as AllFields, context);
    if (change.action === 'create') {
      const isShownInHeader = labelKey === 'kind' || value === getRecordTitle(change);
      return value && !isShownInHeader ? { label, value, isTabular } : [];
    }
    const emptyText = i18n.t(`sync:values.${emptyValue ?? 'empty'}`);
    return {
      label,
      isTabular,
      value: value || emptyText,
      previousValue: format(seenFields, context) || emptyText,
    };
  });
}

function describeVote({ branchId, optionId }: VoteChange, context: FormatContext): ChangeDescription {
  const branch = context.snapshot?.branches.find(({ id }) => id === branchId);
  const optionName = formatOptionName(optionId, context);
  return {
    key: branchId,
    iconStyle: getIconStyle('votes'),
    title: branch?.label ?? i18n.t('sync:values.deletedDecision'),
    action: i18n.t('sync:changes.vote'),
    fields: optionName ? [{ label: i18n.t('sync:fields.option'), value: optionName }] : [],
  };
}

function describeChange(change: RecordChange, context: FormatContext): ChangeDescription {
  if (change.action === 'vote') return describeVote(change, context);
  const seenFields = getSeenFields(change);
  const resource = i18n.t(`sync:resources.${change.resource}`);
  return {
    key: change.id,
    iconStyle: change.resource === 'items' ? getItemStyle(seenFields) : getIconStyle(change.resource),
    title: getRecordTitle(change),
    action: i18n.t(`sync:changes.${isReorder(change) ? 'reorder' : change.action}`, { resource }),
    fields: describeFields(change, context),
  };
}

/** Describes an edit in the user's words. The renumbering of neighbouring records is left out. */
export function describeChanges(changes: RecordChange[], context: FormatContext): ChangeDescription[] {
  const mainChanges = changes.every(isReorder) ? changes : changes.filter((change) => !isReorder(change));
  return mainChanges.map((change) => describeChange(change, context));
}
