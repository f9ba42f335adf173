import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '@/components/core/FieldButton';
import { TimeSheet } from '@/components/fields/TimeSheet';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';

const DEFAULT_TIME = '12:30';
const PRESETS = [
  { name: 'morning', time: '09:00' },
  { name: 'lunch', time: DEFAULT_TIME },
  { name: 'afternoon', time: '15:00' },
  { name: 'dinner', time: '19:00' },
] as const;

/** Times are local clock times as `HH:mm`. */
interface DecisionTimeFieldProps {
  value: string | null;
  error?: string;
  onChange: (time: string | null) => void;
}

export function DecisionTimeField({ value, error, onChange }: DecisionTimeFieldProps): ReactElement {
  const { t } = useTranslation('branches');
  const { formatClockTime } = useTimeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={t('addDecision.time')}
        value={value && formatClockTime(value)}
        placeholder={t('addDecision.anyTime')}
        trailing={null}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeSheet
          title={t('addDecision.time')}
          value={value}
          defaultValue={DEFAULT_TIME}
          presets={PRESETS.map(({ name, time }) => ({ label: t(`addDecision.timePresets.${name}`), time }))}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
