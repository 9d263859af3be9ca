import { TrafficRoomBanner } from '@/app/calls/components/TrafficRoomBanner';

/** What is live now. It scrolls with the Feed, above the posts and above the empty state. */
export function FeedHeader() {
  return <TrafficRoomBanner />;
}
