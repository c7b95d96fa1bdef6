import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInState } from '../../stores/account/signInStore';
import TextButton from '../controls/TextButton';
import StepHeading from './StepHeading';
import TextField from './TextField';

export default function EmailStep({
  form,
}: {
  form: SignInState;
}): ReactElement {
  const { t } = useTranslation();
  const handleSubmit = (): void => void form.sendCode();
  return (
    <>
      <StepHeading
        title={t('account.emailTitle')}
        message={t('account.emailMessage')}
      />
      <TextField
        label={t('account.email')}
        errorMessage={form.error && t(`account.signInError.${form.error}`)}
        value={form.email}
        onChangeText={form.setEmail}
        onSubmitEditing={handleSubmit}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
      />
      <TextButton
        variant="filled"
        label={t('account.sendCode')}
        isBusy={form.runningRequest === 'sendCode'}
        onPress={handleSubmit}
      />
    </>
  );
}
