import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import LockIcon from 'lucide-react-native/icons/lock';
import TrashIcon from 'lucide-react-native/icons/trash';
import UsersIcon from 'lucide-react-native/icons/users';

import {createAlertSettingsQuery} from '@/api/alertSettings';
import type {Place} from '@/api/generated';
import {deletePlace} from '@/api/places';
import AlertRequirementBanner from '@/components/alerts/AlertRequirementBanner';
import PlaceAlertToggles from '@/components/alerts/PlaceAlertToggles';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import RadiusMap from '@/components/map/RadiusMap';
import QueryView from '@/components/QueryView';
import Section from '@/components/Section';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useMemberName} from '@/hooks/useMemberName';
import {useSession} from '@/runtime/SessionProvider';

export default function SpotDetails({place}: {place: Place}) {
  const session = useSession();
  const navigation = useNavigation();
  const ownerName = useMemberName(place.ownerId) ?? 'a member';
  const settingsQuery = useQuery(createAlertSettingsQuery(session));
  const deletion = useDestructiveAction({
    title: `Delete ${place.name}?`,
    message: 'Nobody will get arrival or departure alerts for it.',
    confirmLabel: 'Delete',
    action: async () => {
      await deletePlace(session, place.id);
      navigation.goBack();
    },
  });
  const isOwn = place.ownerId === session.userId;
  const sharingText = isOwn
    ? 'Shared with your circle'
    : `Shared by ${ownerName}`;

  return (
    <>
      <RadiusMap
        name={place.name}
        icon={BookmarkIcon}
        center={place}
        radiusM={place.radiusM}
      />
      <ListRow
        icon={place.circleId ? UsersIcon : LockIcon}
        title={place.address || 'Pinned on the map'}
        subtitle={place.circleId ? sharingText : 'Only you see this Spot'}
        trailing={
          isOwn && (
            <IconButton
              icon={TrashIcon}
              color="muted"
              label="Delete Spot"
              isDisabled={deletion.isPending}
              onPress={deletion.start}
            />
          )
        }
      />
      <Section title="Tell me when">
        <AlertRequirementBanner />
        <QueryView query={settingsQuery}>
          {settings => (
            <PlaceAlertToggles settings={settings} placeId={place.id} />
          )}
        </QueryView>
      </Section>
    </>
  );
}
