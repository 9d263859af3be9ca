import { useState } from 'react';

import type { RequestCodeResponse } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useCountdown } from '@/app/auth/hooks/useCountdown';
import { requestCodeMessages } from '@/app/auth/signInForm';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { notifyError, notifySuccess } from '@/utils/toast';

export type ResendCodeButtonProps = {
  retryAfterSeconds: number;
  requestCode: () => Promise<{ data?: RequestCodeResponse; error?: unknown }>;
  onResent: () => void;
};

export function ResendCodeButton({
  retryAfterSeconds,
  requestCode,
  onResent,
}: ResendCodeButtonProps) {
  const [isLoading, setIsLoading] = useState(false);
  const { remainingSeconds, restartCountdown } = useCountdown(retryAfterSeconds);

  async function resendCode() {
    setIsLoading(true);
    const { data, error } = await requestCode();
    setIsLoading(false);
    if (!data) {
      notifyError(getErrorMessage(error, requestCodeMessages));
      return;
    }
    restartCountdown(data.retryAfterSeconds);
    notifySuccess('We sent you a new code');
    onResent();
  }

  return remainingSeconds > 0 ? (
    <AppText variant="secondary" color="textSecondary" align="center">
      You can get a new code in {remainingSeconds} s
    </AppText>
  ) : (
    <Button
      variant="text"
      label="Send a new code"
      isLoading={isLoading}
      requiresConnection
      onPress={resendCode}
    />
  );
}
