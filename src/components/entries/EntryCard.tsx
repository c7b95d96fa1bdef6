import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntrySummary } from '../../database/entrySummaries';
import { formatDate } from '../../i18n/formatDate';
import { RADIUS, SPACE, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { getTextDirection } from '../../utils/textDirection';
import { DirectionContext, useAppStores } from '../appContext';
import AppIcon from '../controls/AppIcon';
import AppText from '../controls/AppText';
import DirectionView from '../controls/DirectionView';
import Touchable, { type TouchableProps } from '../controls/Touchable';
import { getEntryHeading, getEntryPreview } from './entryTexts';
import HighlightedText from './HighlightedText';

interface EntryCardProps extends TouchableProps {
  summary: EntrySummary;
  /** Replaces the preview of the first bullets, unless it repeats the heading. */
  previewText?: string;
  /** Replaces the date. */
  dateText?: string;
  /** Highlighted where it matches. */
  normalizedQuery?: string;
}

/** A card follows the direction of its own heading. */
export default function EntryCard({
  summary,
  previewText,
  dateText,
  normalizedQuery = '',
  ...touchableProps
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { services } = useAppStores();
  const styles = useStyles(buildStyles);
  const deviceDirection = use(DirectionContext);
  const heading = getEntryHeading(summary, t);
  const preview =
    previewText === undefined || previewText.trim() === heading
      ? getEntryPreview(summary)
      : previewText;
  const date = dateText ?? formatDate(summary.updatedAt, services);
  const direction = getTextDirection(heading) ?? deviceDirection;

  return (
    <Touchable {...touchableProps} style={styles.card}>
      <DirectionView direction={direction} style={styles.content}>
        <View style={styles.headingRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.heading}>
            <HighlightedText text={heading} normalizedQuery={normalizedQuery} />
          </AppText>
          {summary.pinned && (
            <View accessible role="img" aria-label={t('home.pinned')}>
              <AppIcon name="pin" color="primary" size={20} />
            </View>
          )}
        </View>
        {preview !== '' && (
          <AppText
            variant="preview"
            color="onSurfaceVariant"
            numberOfLines={normalizedQuery === '' ? 1 : 2}
            style={[
              styles.preview,
              { writingDirection: getTextDirection(preview) ?? direction },
            ]}
          >
            <HighlightedText text={preview} normalizedQuery={normalizedQuery} />
          </AppText>
        )}
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={[styles.details, { writingDirection: deviceDirection }]}
        >
          {date} · {t('common.bulletCount', { count: summary.bulletCount })}
        </AppText>
      </DirectionView>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      marginBottom: SPACE.sm,
      paddingHorizontal: SPACE.xl,
      paddingVertical: SPACE.lg,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    content: { alignItems: 'flex-start' },
    headingRow: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACE.sm },
    heading: { flex: 1 },
    preview: { maxWidth: '100%' },
    details: { marginTop: SPACE.xs },
  });
