import { compact, sortBy, union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findTimeZoneRecord,
  formatUtcOffset,
  getCanonicalTimeZone,
  getOffsetMinutes,
  getZoneCity,
  timeZoneRecords,
} from '@/domain/time/timeZones';
import { useServices } from '@/services/ServicesContext';

import { ChoiceSheet } from './ChoiceSheet';
import type { Choice } from './searchChoices';

interface TimeZoneSheetProps {
  title: string;
  value: string;
  /** The instant at which the listed UTC offsets apply. */
  instant: string;
  /** Listed at the top, between `value` and the device's zone. */
  suggestedTimeZones?: string[];
  onChange: (timeZone: string) => void;
  onClose: () => void;
}

function toChoice(timeZone: string): Choice {
  const title = getZoneCity(timeZone);
  const record = findTimeZoneRecord(timeZone);
  if (!record) return { value: timeZone, title, subtitle: '', keywords: [timeZone] };

  const { countryName, alternativeName, mainCities, group, abbreviation, dstAbbreviation } = record;
  return {
    value: timeZone,
    title,
    subtitle: alternativeName.startsWith(`${countryName} `)
      ? countryName
      : `${countryName} · ${alternativeName}`,
    keywords: compact([timeZone, alternativeName, ...mainCities, ...group, abbreviation, dstAbbreviation]),
  };
}

/** `extraTimeZones` can hold a zone that tzdb does not list, such as a device's UTC. */
function listChoices(extraTimeZones: string[]): Choice[] {
  const timeZones = union(
    timeZoneRecords.map(({ name }) => name),
    extraTimeZones,
  );
  return sortBy(timeZones.map(toChoice), ['title']);
}

export function TimeZoneSheet({
  value,
  instant,
  suggestedTimeZones = [],
  ...sheetProps
}: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation('fields');
  const { locale } = useServices();
  const suggestedValues = [value, ...suggestedTimeZones, locale.timeZone].map(getCanonicalTimeZone);
  const [choices] = useState(() => listChoices(suggestedValues));
  return (
    <ChoiceSheet
      searchLabel={t('timeZone.search')}
      choices={choices}
      suggestedValues={suggestedValues}
      value={getCanonicalTimeZone(value)}
      getDetail={(timeZone) => formatUtcOffset(getOffsetMinutes(Date.parse(instant), timeZone))}
      {...sheetProps}
    />
  );
}
