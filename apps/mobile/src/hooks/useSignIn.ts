import { codeRequestSchema, codeVerificationSchema } from '@tiebeam/contracts';
import { requestSignInCode, verifySignInCode } from '../lib/api/auth';
import { createHttpClient } from '../lib/api/client';
import { useAdapters } from '../state/AdaptersContext';
import { useAuth } from '../state/AuthContext';

type SignIn = {
  /** Returns the normalized address to which the code was sent. */
  requestCode(typedEmail: string): Promise<string>;
  submitCode(email: string, typedCode: string): Promise<void>;
};

export function useSignIn(): SignIn {
  const adapters = useAdapters();
  const { startSession } = useAuth();

  return {
    async requestCode(typedEmail) {
      const { email } = codeRequestSchema.parse({ email: typedEmail });
      await requestSignInCode(createHttpClient(adapters), email);
      return email;
    },

    async submitCode(email, typedCode) {
      const verification = codeVerificationSchema.parse({ email, code: typedCode });
      await startSession(await verifySignInCode(createHttpClient(adapters), verification));
    },
  };
}
