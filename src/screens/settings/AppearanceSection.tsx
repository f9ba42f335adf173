import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { CoverScene } from '@/components/covers/CoverScene';
import { Columns } from '@/components/layout/Columns';
import { Section } from '@/components/layout/Section';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { usePreference } from '@/state/preferences';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { Appearance } from '@/theme/ThemeProvider';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [selectedAppearance, setAppearance] = usePreference('appearance');

  return (
    <Section title={t('appearance.title')}>
      <Card role="radiogroup" aria-label={t('appearance.title')} style={styles.card}>
        <Columns>
          {APPEARANCES.map((appearance) => {
            const isSelected = appearance === selectedAppearance;
            return (
              <Touchable
                key={appearance}
                role="radio"
                aria-checked={isSelected}
                onPress={() => setAppearance(appearance)}
                style={[styles.choice, hasLargeText && styles.choiceRow]}
              >
                <View
                  style={[styles.frame, hasLargeText && styles.rowFrame, isSelected && styles.selectedFrame]}
                >
                  <AppearancePreview appearance={appearance} />
                </View>
                <Text variant="label" color={isSelected ? 'primary' : 'textMuted'} align="center">
                  {t(`appearance.${appearance}`)}
                </Text>
              </Touchable>
            );
          })}
        </Columns>
      </Card>
    </Section>
  );
}

/** Shows a scene by day, by night, or half of each for `system`. */
function AppearancePreview({ appearance }: { appearance: Appearance }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      <CoverScene sceneName="coast" paletteName={appearance === 'light' ? 'lagoon' : 'night'} />
      {appearance === 'system' && (
        <View style={styles.leftHalf}>
          <View style={styles.doubleWidth}>
            <CoverScene sceneName="coast" paletteName="lagoon" />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { padding: spacing.md },
  choice: { gap: spacing.xs },
  choiceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowFrame: { width: 104 },
  frame: { padding: spacing.xxs, borderWidth: 2, borderColor: colors.surface, borderRadius: radii.control },
  selectedFrame: { borderColor: colors.primary },
  preview: { height: 60, borderRadius: radii.small, overflow: 'hidden' },
  leftHalf: { flex: 1, width: '50%', overflow: 'hidden' },
  doubleWidth: { flex: 1, width: '200%' },
}));
