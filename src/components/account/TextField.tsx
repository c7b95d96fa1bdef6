import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TEXT_STYLES, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import AppText from '../controls/AppText';
import { useInputAppearance } from '../controls/useInputAppearance';
import { useAnnouncement } from '../useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage: string | null;
}

/** A labelled input for an address or a code, which read left to right in every language. */
export default function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="section" color="onSurfaceVariant">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? undefined}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        {...useInputAppearance('ltr', [
          styles.input,
          isFocused && styles.focusedInput,
          errorMessage !== null && styles.invalidInput,
          style,
        ])}
      />
      {errorMessage !== null && (
        <AppText variant="preview" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: SPACE.xs, marginVertical: SPACE.sm },
    input: {
      minHeight: 56,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.sm,
      borderWidth: 2,
      borderRadius: RADIUS.control,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
      fontSize: TEXT_STYLES.bullet.fontSize,
    },
    focusedInput: { borderColor: palette.primary },
    invalidInput: { borderColor: palette.error },
  });
