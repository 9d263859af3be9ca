import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { BusinessPageDetail } from '@/api/generated';
import { formatCity } from '@/app/city/formatCity';
import { ConnectButton } from '@/app/connections/components/ConnectButton';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { StatStrip } from '@/components/StatStrip';
import { businessCategoryLabels } from '@/constants/labels';
import { useDevice } from '@/device/DeviceContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { notifyError } from '@/utils/toast';

import { BusinessHeading } from './BusinessHeading';

/** The top of a business page: who they are, and how to reach them. */
export function PageOverview({ page }: { page: BusinessPageDetail }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { links } = useDevice();
  const { owner, website, description, openJobCount, followerCount } = page;

  function openWebsite(url: string) {
    links.openUrl(url).catch(() => notifyError("We couldn't open your browser."));
  }

  return (
    <>
      <BusinessHeading
        page={page}
        caption={`${businessCategoryLabels[page.category]} · ${formatCity(page.city)}`}
        isLarge
      />
      <StatStrip
        stats={[
          { label: openJobCount === 1 ? 'Open job' : 'Open jobs', value: openJobCount },
          { label: followerCount === 1 ? 'Follower' : 'Followers', value: followerCount },
        ]}
      />
      {description ? <AppText>{description}</AppText> : null}
      {!description && owner.id === user.id && (
        <Notice
          message="Tell drivers what you run and what it's like to work with you."
          action={{
            label: 'Add details',
            onPress: () => navigation.navigate('PageEditor', { pageId: page.id }),
          }}
        />
      )}
      <Card>
        <View>
          <ListRow
            leading={<Avatar id={owner.id} name={owner.displayName} imageUrl={owner.photoUrl} />}
            title={owner.displayName}
            subtitle="Runs this page"
            trailing={
              user.role === 'driver' && (
                <ConnectButton userId={owner.id} size="small" variant="outline" />
              )
            }
          />
          {website ? (
            <ListRow
              icon="web"
              title={website.replace(/^https?:\/\/|\/$/g, '')}
              onPress={() => openWebsite(website)}
            />
          ) : null}
        </View>
      </Card>
    </>
  );
}
