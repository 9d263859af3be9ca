import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { notifyError } from '@/utils/toast';

import { createLinkAction, parseLinkPath } from './deepLinks';
import { linkHandled, linkReceived, selectPendingLink } from './pendingLinkSlice';
import type { RouteTable } from './routeTable';
import type { StackParamList } from './types';

/** Stores each incoming link, so that it waits through sign-in and onboarding. */
export function useLinkSubscription(): void {
  const { links } = useDevice();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      links.subscribe((url) => {
        const path = parseLinkPath(url);
        if (path) dispatch(linkReceived(path));
      }),
    [dispatch, links],
  );
}

/** Opens the stored link once `isHomeMounted` is true. */
export function usePendingLink(
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>,
  routeTable: RouteTable,
  isHomeMounted: boolean,
): void {
  const dispatch = useAppDispatch();
  const role = useAppSelector(selectUser)?.role;
  const pendingPath = useAppSelector(selectPendingLink).path;

  useEffect(() => {
    if (!pendingPath || !isHomeMounted) return;
    dispatch(linkHandled());
    const openNames = navigationRef.getRootState()?.routes.map(({ name }) => name) ?? [];
    const refusalMessage = routeTable.screens.find(
      ({ name, linkRefusalMessage }) => linkRefusalMessage && openNames.includes(name),
    )?.linkRefusalMessage;
    if (refusalMessage) notifyError(refusalMessage);
    else navigationRef.dispatch(createLinkAction(pendingPath, routeTable, role));
  }, [dispatch, isHomeMounted, navigationRef, pendingPath, role, routeTable]);
}
