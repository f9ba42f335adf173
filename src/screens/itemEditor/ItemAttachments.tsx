import { union, without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Field } from '@/components/core/Field';
import type { Form } from '@/components/fields/useForm';
import { limits } from '@/domain/limits';
import { PhotoPermissionSheet } from '@/screens/photos/PhotoPermissionSheet';
import { PhotoSourceSheet } from '@/screens/photos/PhotoSourceSheet';
import type { PhotoPickerState } from '@/screens/photos/usePhotoPicker';

import type { ItemForm } from './itemForm';
import { LinkChip } from './LinkChip';
import { LinkSheet } from './LinkSheet';
import { PhotoGrid } from './PhotoGrid';

interface ItemAttachmentsProps {
  tripId: string;
  form: Form<ItemForm>;
  picker: PhotoPickerState;
}

export function ItemAttachments({ tripId, form, picker }: ItemAttachmentsProps): ReactElement {
  const { t } = useTranslation('items');
  const [openSheet, setOpenSheet] = useState<'link' | 'photoSource' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const links = form.bindValue('links');
  const photos = form.bindValue('photoIds');
  const canAddLink = links.value.length < limits.linksPerItem;
  const canAddPhoto = photos.value.length < limits.photosPerItem;

  return (
    <>
      <Field
        error={links.error}
        hint={canAddLink ? undefined : t('links.limit', { count: limits.linksPerItem })}
      >
        <ChipRow>
          {links.value.map((url) => {
            const otherUrls = without(links.value, url);
            return (
              <LinkChip
                key={url}
                url={url}
                otherUrls={otherUrls}
                onRemove={() => links.onChange(otherUrls)}
              />
            );
          })}
          <ChipRow>
            <Chip
              label={t('links.addShort')}
              aria-label={t('links.add')}
              icon="plus"
              isAction
              isDisabled={!canAddLink}
              onPress={() => setOpenSheet('link')}
            />
            <Chip
              label={t(picker.isPicking ? 'photos.adding' : 'photos.addShort')}
              aria-label={t('photos.add')}
              aria-busy={picker.isPicking}
              icon="camera-plus-outline"
              isAction
              isDisabled={!canAddPhoto || picker.isPicking}
              onPress={() => setOpenSheet('photoSource')}
            />
          </ChipRow>
        </ChipRow>
      </Field>
      {photos.value.length > 0 && (
        <PhotoGrid
          tripId={tripId}
          hint={canAddPhoto ? undefined : t('photos.limit', { count: limits.photosPerItem })}
          {...photos}
        />
      )}
      {openSheet === 'link' && (
        <LinkSheet onAdd={(url) => links.onChange(union(links.value, [url]))} onClose={closeSheet} />
      )}
      {openSheet === 'photoSource' && <PhotoSourceSheet onSelect={picker.pickPhotos} onClose={closeSheet} />}
      {picker.deniedSource && (
        <PhotoPermissionSheet source={picker.deniedSource} onClose={picker.clearDeniedSource} />
      )}
    </>
  );
}
