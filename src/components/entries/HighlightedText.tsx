import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { buildSnippet } from '../../search/buildSnippet';
import type { Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';

interface HighlightedTextProps {
  text: string;
  normalizedQuery: string;
}

/** The content of a `Text`: `text`, cut around its match when it has one. */
export default function HighlightedText({
  text,
  normalizedQuery,
}: HighlightedTextProps): ReactNode {
  const styles = useStyles(buildStyles);
  const snippet = buildSnippet(text, normalizedQuery);
  if (!snippet) {
    return text;
  }
  return (
    <>
      {snippet.before}
      <Text testID="search-match" style={styles.match}>
        {snippet.match}
      </Text>
      {snippet.after}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    match: { color: palette.onSurface, backgroundColor: palette.highlight },
  });
