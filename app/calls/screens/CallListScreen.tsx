import { useState } from 'react';

import { api, type CallRoomSummary, type City } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import { CityPickerSheet } from '@/app/city/CityPickerSheet';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { CallRoomCard } from '../components/CallRoomCard';
import { DeleteRoomSheet } from '../components/DeleteRoomSheet';
import { useLiveOccupancy } from '../hooks/useLiveOccupancy';

const RADIUS_KM = 100;

const useCallRoomList = createPagedQuery(api.endpoints.listCallRooms);

export function CallListScreen({ navigation }: ScreenProps<'CallList'>) {
  // An onboarded driver always has a city.
  const [city, setCity] = useState(useCurrentUser().city as City);
  const [isPickingCity, setIsPickingCity] = useState(false);
  const [roomToDelete, setRoomToDelete] = useState<CallRoomSummary>();
  const result = useCallRoomList({ cityId: city.id, radiusKm: RADIUS_KM });
  const rooms = useLiveOccupancy(result.items);

  return (
    <Screen
      title="Group calls"
      dataLabel="calls"
      dataUpdatedAt={result.updatedAt}
      footer={
        <Button
          label="Create a call"
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate('CreateCall', { city })}
        />
      }
    >
      <PagedList
        result={{ ...result, items: rooms }}
        keyExtractor={(room) => room.id}
        renderItem={(room) => <CallRoomCard room={room} onDelete={() => setRoomToDelete(room)} />}
        // The list always starts with the city's traffic room.
        empty={null}
        header={
          <>
            <ChipBar>
              <Chip
                label={`Near ${city.name}`}
                icon="map-marker-outline"
                isSelected
                hasMenu
                onPress={() => setIsPickingCity(true)}
              />
            </ChipBar>
            <AppText variant="secondary" color="textSecondary">
              You join muted, with your camera off.
            </AppText>
          </>
        }
      />
      <CityPickerSheet
        isOpen={isPickingCity}
        title="Calls near"
        onSelect={setCity}
        onClose={() => setIsPickingCity(false)}
      />
      {roomToDelete && (
        <DeleteRoomSheet room={roomToDelete} onClose={() => setRoomToDelete(undefined)} />
      )}
    </Screen>
  );
}
