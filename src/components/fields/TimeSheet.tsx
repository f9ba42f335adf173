import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Sheet } from '@/components/feedback/Sheet';
import { Columns } from '@/components/layout/Columns';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';

export interface TimePreset {
  label: string;
  time: string;
}

/** Times are local clock times as `HH:mm`. */
interface TimeSheetProps {
  title: string;
  subtitle?: string;
  value: string | null;
  /** Where the picker starts if `value` is null. */
  defaultValue: string;
  presets: TimePreset[];
  /** Receives null when the user removes the time. */
  onChange: (time: string | null) => void;
  onClose: () => void;
}

export function TimeSheet({
  value,
  defaultValue,
  presets,
  onChange,
  ...sheetProps
}: TimeSheetProps): ReactElement {
  const { t } = useTranslation(['fields', 'common']);
  const { TimePicker } = useServices();
  const styles = useStyles();
  const [time, setTime] = useState(value ?? defaultValue);

  function commitTime(nextTime: string | null): void {
    onChange(nextTime);
    sheetProps.onClose();
  }

  return (
    <Sheet
      isVisible
      footer={
        <Columns>
          {value !== null && (
            <Button label={t('time.remove')} variant="outlined" onPress={() => commitTime(null)} />
          )}
          <Button label={t('common:done')} onPress={() => commitTime(time)} />
        </Columns>
      }
      {...sheetProps}
    >
      <ChipRow isScrollable style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.time === time}
            onPress={() => setTime(preset.time)}
          />
        ))}
      </ChipRow>
      <View style={styles.picker}>
        <TimePicker value={time} onChange={setTime} accessibilityLabel={t('time.pickerLabel')} />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  presets: { marginHorizontal: -spacing.gutter },
  picker: { alignItems: 'center' },
}));
