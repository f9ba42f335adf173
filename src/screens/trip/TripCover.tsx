import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Trip } from '@/api/types';
import { TripCoverScene } from '@/components/covers/TripCoverScene';
import { usePhotoUri } from '@/state/photos';
import { durationsMs } from '@/theme/metrics';

interface TripCoverProps {
  trip: Pick<Trip, 'id' | 'destination' | 'destLat' | 'destLon' | 'coverPhotoId'>;
}

/** Fills its parent with the trip's cover photo. The drawn scene shows until that loads, or if there is none. */
export function TripCover({ trip }: TripCoverProps): ReactElement {
  const photoSource = usePhotoUri(trip.id, trip.coverPhotoId, 'full');
  return (
    <>
      <TripCoverScene trip={trip} />
      {photoSource && (
        <Image
          aria-hidden
          source={photoSource}
          transition={durationsMs.normal}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
