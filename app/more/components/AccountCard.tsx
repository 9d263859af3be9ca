import { useNavigation } from '@react-navigation/native';

import { useGetOwnProfileQuery } from '@/api/generated';
import { formatCompleteness } from '@/app/profile/formatProfile';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** The signed-in user. It opens a driver's profile, or an employer's account editor. */
export function AccountCard() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isDriver = user.role === 'driver';
  const completeness = useGetOwnProfileQuery(undefined, { skip: !isDriver }).data?.completeness;
  const roleAndCity = [isDriver ? 'Driver' : 'Employer', user.city?.name].filter(Boolean);

  return (
    <Card onPress={() => navigation.navigate(isDriver ? 'MyProfile' : 'AccountEditor')}>
      <ListRow
        leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={52} />}
        title={user.displayName}
        subtitle={completeness ? formatCompleteness(completeness) : roleAndCity.join(' · ')}
        isVerified={user.isVerified}
        hasChevron
      />
      {completeness?.nextStep && (
        <ProgressBar progress={completeness.percent / 100} label="Profile completeness" />
      )}
    </Card>
  );
}
