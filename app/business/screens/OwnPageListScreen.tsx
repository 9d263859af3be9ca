import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { type BusinessListing, useListOwnPagesQuery } from '@/api/generated';
import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/spacing';

import { BusinessCard } from '../components/BusinessCard';

export function OwnPageListScreen() {
  const navigation = useNavigation();
  const query = useListOwnPagesQuery();
  const list = query.currentData;
  const isAtLimit = list !== undefined && list.items.length >= list.maxPageCount;

  return (
    <Screen
      title="Pages"
      leading={<AccountButton />}
      actions={<NotificationBell />}
      dataUpdatedAt={query.fulfilledTimeStamp}
      dataLabel="your pages"
      footer={
        <Button
          label="Add a page"
          icon="plus"
          onPress={() => navigation.navigate('PageEditor')}
          isDisabled={isAtLimit}
          requiresConnection
        />
      }
    >
      <QueryView query={query}>
        {({ items, maxPageCount }) => (
          <>
            {isAtLimit && (
              <Notice message={`You can have ${maxPageCount} pages. Delete one to add another.`} />
            )}
            {items.map((page) => (
              <BusinessCard key={page.id} page={page} footer={<OwnerButtons page={page} />} />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon="domain"
                title="You have no business page"
                message="Add one to post jobs and show up in the drivers' directory."
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OwnerButtons({ page: { id: pageId, name } }: { page: BusinessListing }) {
  const navigation = useNavigation();

  return (
    <View style={styles.buttons}>
      <Button
        label="Edit"
        accessibilityLabel={`Edit ${name}`}
        icon="pencil-outline"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('PageEditor', { pageId })}
        style={styles.button}
      />
      <Button
        label="Post news"
        accessibilityLabel={`Post news on ${name}`}
        icon="bullhorn-outline"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('NewsEditor', { pageId })}
        requiresConnection
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
