import { useRequestCodeMutation } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useCountdown } from '@/app/auth/hooks/useCountdown';
import type { AuthParamList } from '@/app/auth/routes';
import { requestCodeMessages } from '@/app/auth/signInForm';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { notifyError, notifySuccess } from '@/utils/toast';

type ResendCodeButtonProps = AuthParamList['VerifyCode'] & { onResent: () => void };

export function ResendCodeButton({
  destination,
  role,
  retryAfterSeconds,
  onResent,
}: ResendCodeButtonProps) {
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(retryAfterSeconds);

  async function resendCode() {
    const { data, error } = await requestCode({ requestCodeRequest: { ...destination, role } });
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
