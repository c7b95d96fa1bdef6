import { use, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  RADIUS,
  SPACE,
  TEXT_STYLES,
  TOUCH_TARGET_SIZE,
  type Palette,
} from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { getTextDirection } from '../../utils/textDirection';
import { DirectionContext } from '../appContext';
import IconButton from '../controls/IconButton';
import { useInputAppearance } from '../controls/useInputAppearance';

interface SearchFieldProps {
  inputRef: RefObject<TextInput | null>;
  query: string;
  onChangeQuery: (query: string) => void;
}

export default function SearchField({
  inputRef,
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const direction = getTextDirection(query) ?? use(DirectionContext);
  const handleClear = (): void => {
    onChangeQuery('');
    inputRef.current?.focus();
  };
  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        aria-label={t('search.field')}
        placeholder={t('search.field')}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...useInputAppearance(direction, styles.input)}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('search.clear')}
          onPress={handleClear}
        />
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      marginEnd: SPACE.md,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: SPACE.xl,
      fontSize: TEXT_STYLES.bullet.fontSize,
    },
  });
