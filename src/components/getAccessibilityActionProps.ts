import type { AccessibilityProps } from 'react-native';

export interface NamedAction {
  name: string;
  label: string;
  onPress: () => void;
}

/** Offers `actions` in the screen reader's actions menu. */
export function getAccessibilityActionProps(
  actions: NamedAction[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };
}
