import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { getTextDirection } from '../../utils/textDirection';
import AppText from '../controls/AppText';
import ListRow from '../controls/ListRow';
import BottomSheet from './BottomSheet';
import type { Menu, OverlayAction } from './overlayContext';

interface MenuSheetProps {
  menu: Menu;
  onAction: (action: OverlayAction) => void;
  onClose: () => void;
}

export default function MenuSheet({
  menu,
  onAction,
  onClose,
}: MenuSheetProps): ReactElement {
  const writingDirection = getTextDirection(menu.title);
  return (
    <BottomSheet onClose={onClose}>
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
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  title: {
    alignSelf: 'flex-start',
    marginHorizontal: SPACE.xl,
    marginBottom: SPACE.sm,
  },
});
