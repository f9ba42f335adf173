import { sortBy, uniq } from 'es-toolkit';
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
  const record = findTimeZoneRecord(timeZone);
  return {
    value: timeZone,
    title: getZoneCity(timeZone),
    subtitle: record ? `${record.countryName} · ${record.alternativeName}` : '',
    keywords: record
      ? [timeZone, ...record.mainCities, ...record.group, record.abbreviation, record.dstAbbreviation ?? '']
      : [timeZone],
  };
}

function listChoices(firstTimeZones: string[]): Choice[] {
  const allTimeZones = sortBy(timeZoneRecords, [({ name }) => getZoneCity(name)]).map(({ name }) => name);
  return uniq([...firstTimeZones.map(getCanonicalTimeZone), ...allTimeZones]).map(toChoice);
}

export function TimeZoneSheet({
  value,
  instant,
  suggestedTimeZones = [],
  ...sheetProps
}: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation('fields');
  const { locale } = useServices();
  const [choices] = useState(() => listChoices([value, ...suggestedTimeZones, locale.timeZone]));
  return (
    <ChoiceSheet
      searchLabel={t('timeZone.search')}
      choices={choices}
      value={getCanonicalTimeZone(value)}
      getDetail={(timeZone) => formatUtcOffset(getOffsetMinutes(Date.parse(instant), timeZone))}
      {...sheetProps}
    />
  );
}
