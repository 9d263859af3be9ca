import { TrafficRoomBanner } from '@/app/calls/components/TrafficRoomBanner';
import { OnAirRail } from '@/app/streams/components/OnAirRail';

/** What is live now. It scrolls with the Feed, above the posts and above the empty state. */
export function FeedHeader() {
  return (
    <>
      <OnAirRail />
      <TrafficRoomBanner />
    </>
  );
}
