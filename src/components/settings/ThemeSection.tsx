import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ThemePreference } from '../../platform/services';
import {
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
  type Palette,
} from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { useAppStores } from '../appContext';
import AppText from '../controls/AppText';
import Section from '../controls/Section';
import Touchable from '../controls/Touchable';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export default function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { settings, showToast } = useAppStores();
  const { theme: selectedTheme, updateSettings } = useStore(settings);

  const handleSelect = (theme: ThemePreference): void => {
    updateSettings({ theme }).catch(() => showToast(t('settings.saveFailed')));
  };

  return (
    <Section title={t('settings.themes')}>
      <View role="radiogroup" style={styles.group}>
        {THEMES.map(theme => {
          const isSelected = theme === selectedTheme;
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-label={t(`settings.theme.${theme}`)}
              aria-checked={isSelected}
              onPress={() => handleSelect(theme)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText
                variant="button"
                color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              >
                {t(`settings.theme.${theme}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
    option: {
      flexGrow: 1,
      // Yoga takes the percentage of the card, padding included, so 33% would wrap.
      minWidth: '32%',
      minHeight: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.control,
    },
    selected: { backgroundColor: palette.primaryContainer },
  });
