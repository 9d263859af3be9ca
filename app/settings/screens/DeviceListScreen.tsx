import { useState } from 'react';

import { useListSessionsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';

import { DeviceRow } from '../components/DeviceRow';
import { RemoteSignOutSheet, type SignOutTarget } from '../components/RemoteSignOutSheet';

export function DeviceListScreen() {
  const query = useListSessionsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [target, setTarget] = useState<SignOutTarget>();
  const [currentSession, ...otherSessions] = query.data?.items ?? [];

  return (
    <Screen
      title="Signed-in devices"
      dataUpdatedAt={query.fulfilledTimeStamp}
      footer={
        otherSessions.length > 1 && (
          <Button
            label="Sign out all other devices"
            variant="outline"
            requiresConnection
            onPress={() => setTarget('allOthers')}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <Section title="This device">
              {currentSession && <DeviceRow session={currentSession} />}
            </Section>
            {otherSessions.length === 0 ? (
              <EmptyState
                icon="shield-check-outline"
                title="No other devices"
                message="If you sign in somewhere else, you can sign that device out from here."
              />
            ) : (
              <>
                <Section title="Other devices">
                  {otherSessions.map((session) => (
                    <DeviceRow
                      key={session.id}
                      session={session}
                      onSignOut={() => setTarget(session)}
                    />
                  ))}
                </Section>
                <AppText variant="secondary" color="textSecondary">
                  Sign out any device that you lost or don&apos;t recognise. A device is signed out
                  automatically after 30 days without use.
                </AppText>
              </>
            )}
          </>
        )}
      </QueryView>
      {target && <RemoteSignOutSheet target={target} onClose={() => setTarget(undefined)} />}
    </Screen>
  );
}
