import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import AppText from '../controls/AppText';
import TextButton from '../controls/TextButton';
import type { Dialog, OverlayAction } from './overlayContext';

interface DialogCardProps {
  dialog: Dialog;
  onAction: (action: OverlayAction) => void;
}

export default function DialogCard({
  dialog: { title, message, actions },
  onAction,
}: DialogCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View role="alertdialog" style={styles.card}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </ScrollView>
      <View
        style={[
          styles.actions,
          actions.length > 2 ? styles.actionColumn : styles.actionRow,
        ]}
      >
        {actions.map(action => (
          <TextButton
            key={action.label}
            label={action.label}
            variant={action.isDestructive ? 'destructive' : 'plain'}
            onPress={() => onAction(action)}
          />
        ))}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      width: '86%',
      maxWidth: 400,
      maxHeight: '86%',
      margin: 'auto',
      paddingTop: SPACE.xxl,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.elevatedSurface,
    },
    content: { gap: SPACE.md, paddingHorizontal: SPACE.xxl },
    actions: { padding: SPACE.md },
    actionRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
    },
    actionColumn: {
      flexDirection: 'column-reverse',
      alignItems: 'flex-end',
    },
  });
