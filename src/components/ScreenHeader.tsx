import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLUMN_STYLE, SPACE } from '../theme/tokens';
import AppText from './controls/AppText';
import IconButton from './controls/IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** The first screen has a large title and no Back button. */
  isRoot?: boolean;
  children?: ReactNode;
}

export default function ScreenHeader({
  title,
  isRoot = false,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isRoot && (
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.content}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={isRoot ? 'display' : 'title'}
            maxFontSizeMultiplier={1.5}
            style={[styles.title, isRoot && styles.rootTitle]}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  title: { flex: 1 },
  rootTitle: { marginStart: SPACE.lg },
});
