import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ErrorCode } from '../../../protocol/api';
import { emailSchema, signInCodeSchema } from '../../../protocol/credentials';
import { getErrorResponse, isConnectionFailure } from '../../api/httpClient';
import { requestSignInCode, verifySignInCode } from '../../api/signInApi';
import { selectEntryCount } from '../../database/entrySummaries';
import type { StoreDependencies } from '../storeDependencies';
import type { AccountStore } from './accountStore';
import { normalizeCode } from './normalizeCode';

export type SignInError =
  | 'invalidEmail'
  | 'incompleteCode'
  | 'incorrectCode'
  | 'expiredCode'
  | 'tooManyCodes'
  | 'unreachable'
  | 'noServer'
  | 'failed';

export interface SignInState {
  step: 'email' | 'code' | 'firstSync';
  email: string;
  code: string;
  /** The number of entries that signing in adds to the account. */
  entryCount: number;
  runningRequest: 'sendCode' | 'verifyCode' | null;
  error: SignInError | null;
  setEmail: (email: string) => void;
  setCode: (code: string) => void;
  sendCode: () => Promise<void>;
  /** Calls `onSignedIn` after the first sync, whether or not that succeeded. */
  verifyCode: (onSignedIn: () => void) => Promise<void>;
  changeEmail: () => void;
}

const ERRORS_BY_CODE: Partial<Record<ErrorCode, SignInError>> = {
  invalid_request: 'invalidEmail',
  code_incorrect: 'incorrectCode',
  code_expired: 'expiredCode',
  rate_limited: 'tooManyCodes',
};

function classifyError(error: unknown): SignInError {
  if (isConnectionFailure(error)) {
    return 'unreachable';
  }
  const { code } = getErrorResponse(error);
  return (code && ERRORS_BY_CODE[code]) ?? 'failed';
}

/** The state of one visit to the Sign in screen. */
export function createSignInStore(
  { services, database, showToast, t }: StoreDependencies,
  account: AccountStore,
): StoreApi<SignInState> {
  const { apiBaseUrl } = services;

  return createStore<SignInState>((set, get) => {
    async function runRequest(
      runningRequest: SignInState['runningRequest'],
      request: () => Promise<void>,
    ): Promise<void> {
      const { step } = get();
      if (get().runningRequest !== null) {
        return;
      }
      set({ runningRequest, error: null });
      await request().catch((error: unknown) =>
        set({ step, error: classifyError(error) }),
      );
      set({ runningRequest: null });
    }

    return {
      step: 'email',
      email: '',
      code: '',
      entryCount: 0,
      runningRequest: null,
      error: null,
      setEmail: email => set({ email, error: null }),
      setCode: code => set({ code, error: null }),
      changeEmail: () => set({ step: 'email', error: null }),
      sendCode: async () => {
        const { data: email } = emailSchema.safeParse(get().email);
        if (email === undefined) {
          return set({ error: 'invalidEmail' });
        }
        if (apiBaseUrl === '') {
          return set({ error: 'noServer' });
        }
        await runRequest('sendCode', async () => {
          const entryCount = await database.runRead(selectEntryCount);
          await requestSignInCode(apiBaseUrl, email);
          if (get().step === 'code') {
            showToast(t('account.newCodeSent'));
          }
          set({ step: 'code', email, code: '', entryCount });
        });
      },
      verifyCode: async onSignedIn => {
        const { email } = get();
        const code = normalizeCode(get().code);
        if (!signInCodeSchema.safeParse(code).success) {
          return set({ error: 'incompleteCode' });
        }
        await runRequest('verifyCode', async () => {
          const tokens = await verifySignInCode(apiBaseUrl, email, code);
          set({ step: 'firstSync' });
          await account.getState().signIn(tokens, email);
          onSignedIn();
        });
      },
    };
  });
}
