import {useQuery} from '@tanstack/react-query';
import ArchiveIcon from 'lucide-react-native/icons/archive';

import type {Feature, ResourceName, SavedDataFeature} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import {HIKE_QUEUE} from '@/background/hikes/hikeActions';
import Banner from '@/components/Banner';
import {formatCount} from '@/domain/formatText';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useOutboxItems} from '@/hooks/useOutboxItems';
import {useSession} from '@/runtime/SessionProvider';

const ITEM_KINDS: Record<
  SavedDataFeature,
  {noun: string; resource: ResourceName}
> = {
  spots: {noun: 'Spot', resource: 'places'},
  flights: {noun: 'flight', resource: 'flights'},
  trips: {noun: 'planned trip', resource: 'plannedTrips'},
  hikes: {noun: 'hike', resource: 'hikes'},
  car: {noun: 'car link', resource: 'car'},
};

export function canHaveSavedData(
  feature: Feature,
): feature is SavedDataFeature {
  return feature in ITEM_KINDS;
}

/** Offers to delete what a downgrade has locked. */
export default function SavedDataBanner({
  feature,
}: {
  feature: SavedDataFeature;
}) {
  const {api, outbox, queryClient} = useSession();
  const {noun, resource} = ITEM_KINDS[feature];
  const path = {feature};
  const {data} = useQuery({
    queryKey: ['savedData', path],
    queryFn: ({signal}) => api.get('/me/saved-data/{feature}', {path, signal}),
  });
  // The server refuses a hike that ends after the downgrade.
  const unsentHikeCount = useOutboxItems(HIKE_QUEUE).length;
  const itemCount =
    (data?.itemCount ?? 0) + (feature === 'hikes' ? unsentHikeCount : 0);
  const deletion = useDestructiveAction({
    title: `Delete ${formatCount(itemCount, noun)}?`,
    message: "This can't be undone, even if you upgrade again.",
    confirmLabel: 'Delete for good',
    async action() {
      await api.delete('/me/saved-data/{feature}', {path});
      if (feature === 'hikes') {
        outbox.getQueue(HIKE_QUEUE).removeItems(() => true);
      }
      await queryClient.resetQueries({queryKey: [resource]});
      await refetchResource(queryClient, 'savedData');
    },
  });

  return itemCount === 0 ? null : (
    <Banner
      tone="muted"
      icon={ArchiveIcon}
      message={`We've kept ${formatCount(itemCount, noun)} from your earlier plan.`}
      action={{label: 'Delete', onPress: deletion.start}}
    />
  );
}
