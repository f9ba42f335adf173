import { useState, type ReactElement } from 'react';

import { FieldButton } from '@/components/core/FieldButton';
import { Icon } from '@/components/core/Icon';
import { hasCoordinates } from '@/domain/places/coordinates';

import { PlaceSearchSheet, type PlaceSearchProps } from './PlaceSearchSheet';

interface PlaceFieldProps extends PlaceSearchProps {
  label: string;
  placeholder?: string;
  error?: string;
  hint?: string;
  isLabelHidden?: boolean;
}

/** Takes a search result, free text, coordinates or a map link. */
export function PlaceField({ value, trip, onChange, ...fieldProps }: PlaceFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        icon={hasCoordinates(value) ? 'map-marker' : 'map-marker-outline'}
        value={value.name}
        trailing={<Icon name="magnify" color="textMuted" />}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PlaceSearchSheet
          title={fieldProps.label}
          value={value}
          trip={trip}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
