import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';

import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { Sheet } from '@/components/feedback/Sheet';
import { listDates, type DateRange } from '@/domain/time/calendarDates';
import { formatDate } from '@/domain/time/formatDates';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { formatTripDay } from './formatTripDay';

/** Fits "Wed, May 28" at a font scale of 1, with a share of the gutters. */
const MIN_COLUMN_WIDTH = 96;
/** At exactly 100, a rounding error could wrap the last tile of a row. */
const ROW_WIDTH_PERCENT = 99.9;

export interface TripDaySheetProps {
  title: string;
  subtitle?: string;
  trip: DateRange;
  value: string | null;
  /** Adds a first row for selecting no day. */
  emptyOption?: { label: string; onSelect: () => void };
  onChange: (date: string) => void;
  onClose: () => void;
}

export function TripDaySheet({
  trip,
  value,
  emptyOption,
  onChange,
  ...sheetProps
}: TripDaySheetProps): ReactElement {
  const { t } = useTranslation('fields');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const dates = listDates(trip);
  const columnCount = clamp(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 1, dates.length);

  return (
    <Sheet isVisible {...sheetProps}>
      <View role="radiogroup" style={styles.grid}>
        {emptyOption && (
          <DayTile
            label={emptyOption.label}
            title={emptyOption.label}
            width="100%"
            isSelected={value === null}
            onPress={() => {
              sheetProps.onClose();
              emptyOption.onSelect();
            }}
          />
        )}
        {dates.map((date, index) => (
          <DayTile
            key={date}
            label={formatTripDay(date, trip)}
            title={t('dayNumber', { dayNumber: index + 1 })}
            subtitle={formatDate(date, 'withWeekday')}
            width={`${ROW_WIDTH_PERCENT / columnCount}%`}
            isSelected={date === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(date);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface DayTileProps {
  /** The name for screen readers. */
  label: string;
  title: string;
  subtitle?: string;
  width: DimensionValue;
  isSelected: boolean;
  onPress: () => void;
}

function DayTile({ label, title, subtitle, width, isSelected, onPress }: DayTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, { width }]}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <Text variant="subheading" color={isSelected ? 'onPrimary' : 'text'} align="center">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'} align="center">
            {subtitle}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
  },
  selected: { backgroundColor: colors.primary },
}));
