import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, RADIUS, SPACE, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { getTextDirection } from '../../utils/textDirection';
import AppText from '../controls/AppText';
import ListRow from '../controls/ListRow';
import type { Menu, OverlayAction } from './overlayContext';

interface MenuSheetProps {
  menu: Menu;
  onAction: (action: OverlayAction) => void;
}

export default function MenuSheet({
  menu,
  onAction,
}: MenuSheetProps): ReactElement {
  const styles = useStyles(buildStyles);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  const writingDirection = getTextDirection(menu.title);
  return (
    <Animated.View entering={FadeInDown.duration(160)} style={styles.sheet}>
      <View style={styles.handle} />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom }}>
        <AppText
          role="heading"
          variant="cardTitle"
          numberOfLines={2}
          style={[styles.title, writingDirection && { writingDirection }]}
        >
          {menu.title}
        </AppText>
        {menu.items.map(item => (
          <ListRow key={item.label} {...item} onPress={() => onAction(item)} />
        ))}
      </ScrollView>
    </Animated.View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: {
      ...COLUMN_STYLE,
      maxWidth: 560,
      maxHeight: '88%',
      marginTop: 'auto',
      paddingHorizontal: SPACE.xs,
      borderTopStartRadius: RADIUS.sheet,
      borderTopEndRadius: RADIUS.sheet,
      backgroundColor: palette.elevatedSurface,
    },
    handle: {
      alignSelf: 'center',
      width: 32,
      height: 4,
      marginVertical: SPACE.lg,
      borderRadius: 2,
      backgroundColor: palette.outline,
    },
    title: {
      alignSelf: 'flex-start',
      marginHorizontal: SPACE.xl,
      marginBottom: SPACE.sm,
    },
  });
