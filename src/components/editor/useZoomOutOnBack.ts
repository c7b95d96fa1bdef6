import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getViewRoot } from '../../outline/visibleRows';
import { useEditor, useEditorValue } from './editorContext';

/** The header's Back and Android's back button send the first, and iOS's back swipe the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While a bullet is zoomed, going back zooms out by one level and stays in the entry. */
export function useZoomOutOnBack(): void {
  const navigation = useNavigation();
  const { outline, setView } = useEditor();
  const isZoomed = useEditorValue(() => getViewRoot(outline) !== null);

  usePreventRemove(isZoomed, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      const parent = getViewRoot(outline)?.parent;
      setView({ zoomedBulletId: parent?.bullet.id ?? null });
    } else {
      navigation.dispatch(action);
    }
  });
}
