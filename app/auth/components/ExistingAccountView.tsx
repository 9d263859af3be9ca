import type { Role } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

const roleNames = { driver: 'a driver', employer: 'an employer' };

type ExistingAccountViewProps = {
  contact: string;
  /** The role picked on the Welcome screen. The account has the other one. */
  chosenRole: Role;
  onContinue: () => void;
};

export function ExistingAccountView({ contact, chosenRole, onContinue }: ExistingAccountViewProps) {
  const accountRole = chosenRole === 'driver' ? 'employer' : 'driver';

  return (
    <Screen
      title="Sign in"
      isScrollable
      footer={<Button label={`Continue as ${roleNames[accountRole]}`} onPress={onContinue} />}
    >
      <EmptyState
        icon={accountRole === 'driver' ? 'steering' : 'domain'}
        title={`You already have ${roleNames[accountRole]} account`}
        message={`It belongs to ${contact}. To join as ${roleNames[chosenRole]}, go back and use different details.`}
      />
    </Screen>
  );
}
