import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SignInState } from '../../stores/account/signInStore';
import TextButton from '../controls/TextButton';
import StepHeading from './StepHeading';
import TextField from './TextField';

interface CodeStepProps {
  form: SignInState;
  onSignedIn: () => void;
}

export default function CodeStep({
  form,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { email, entryCount, error, runningRequest } = form;
  const handleSubmit = (): void => void form.verifyCode(onSignedIn);
  const sentences: string[] = [t('account.codeMessage', { email })];
  if (entryCount > 0) {
    sentences.push(t('account.entriesToAdd', { count: entryCount }));
  }
  return (
    <>
      <StepHeading
        title={t('account.codeTitle')}
        message={sentences.join(' ')}
      />
      <TextField
        label={t('account.code')}
        errorMessage={error && t(`account.signInError.${error}`)}
        value={form.code}
        onChangeText={form.setCode}
        onSubmitEditing={handleSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <TextButton
        variant="filled"
        label={t('account.signIn')}
        isBusy={runningRequest === 'verifyCode'}
        onPress={handleSubmit}
      />
      <TextButton
        label={t('account.sendNewCode')}
        isBusy={runningRequest === 'sendCode'}
        onPress={() => void form.sendCode()}
      />
      <TextButton
        label={t('account.useAnotherEmail')}
        disabled={runningRequest !== null}
        onPress={form.changeEmail}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 4, fontVariant: ['tabular-nums'] },
});
