import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import CodeStep from '../components/account/CodeStep';
import EmailStep from '../components/account/EmailStep';
import FirstSyncStep from '../components/account/FirstSyncStep';
import { useAppStores } from '../components/appContext';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useContentStyle } from '../components/useContentStyle';
import type { ScreenProps } from '../navigation/routes';
import { createSignInStore } from '../stores/account/signInStore';
import { SPACE } from '../theme/tokens';

/** Keeps the error and the main button, which follow the input, above the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = 148;
/** In a shorter window, that offset would scroll the input under the header. */
const MIN_WINDOW_HEIGHT_FOR_OFFSET = 560;

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const stores = useAppStores();
  const [formStore] = useState(() => createSignInStore(stores, stores.account));
  const form = useStore(formStore);
  const isWindowShort =
    useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_OFFSET;

  const handleSignedIn = (): void => {
    // The user can leave during the first sync.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen header={<ScreenHeader title={t('account.signIn')} />}>
      <KeyboardAwareScrollView
        testID="sign-in-form"
        bottomOffset={isWindowShort ? SPACE.xxl : KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle()}
      >
        <View style={styles.form}>
          {form.step === 'email' && <EmailStep form={form} />}
          {form.step === 'code' && (
            <CodeStep form={form} onSignedIn={handleSignedIn} />
          )}
          {form.step === 'firstSync' && <FirstSyncStep />}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm, padding: SPACE.sm },
});
