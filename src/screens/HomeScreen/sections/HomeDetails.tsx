import {useMutation, useQuery} from '@tanstack/react-query';
import HouseIcon from 'lucide-react-native/icons/house';
import TrashIcon from 'lucide-react-native/icons/trash';

import type {Coordinate} from '@/api/generated';
import {createPlaceNameQuery} from '@/api/geocoding';
import {updateProfile} from '@/api/profile';
import {refetchResource} from '@/api/queryCache';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import RadiusMap from '@/components/map/RadiusMap';
import RadiusPicker from '@/components/RadiusPicker';
import Section from '@/components/Section';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast} from '@/utils/toast';

interface Props {
  home: Coordinate;
  radiusM: number;
}

export default function HomeDetails({home, radiusM}: Props) {
  const session = useSession();
  const address = useQuery(createPlaceNameQuery(session, home)).data?.name;
  const radiusChange = useMutation({
    // Mutations with one scope run in order, so the last choice wins.
    scope: {id: 'homeRadius'},
    mutationFn: (homeRadiusM: number) => updateProfile(session, {homeRadiusM}),
    onError: showErrorToast,
  });
  const removal = useDestructiveAction({
    title: 'Remove Home?',
    message: "You won't get storm warnings or arrival alerts for this address.",
    confirmLabel: 'Remove',
    action: async () => {
      await session.api.delete('/me/home');
      await refetchResource(session.queryClient, 'currentUser');
    },
  });
  const selectedRadiusM = radiusChange.isPending
    ? radiusChange.variables
    : radiusM;

  return (
    <>
      <RadiusMap
        name="Home"
        icon={HouseIcon}
        center={home}
        radiusM={selectedRadiusM}
      />
      <ListRow
        icon={HouseIcon}
        title={address ?? 'Pinned on the map'}
        subtitle="Seen only by people you share with"
        trailing={
          <IconButton
            icon={TrashIcon}
            color="muted"
            label="Remove Home"
            isDisabled={removal.isPending}
            onPress={removal.start}
          />
        }
      />
      <Section
        title="Radius"
        description="You count as home inside this circle.">
        <RadiusPicker
          radiusM={selectedRadiusM}
          onChange={radiusChange.mutate}
        />
      </Section>
    </>
  );
}
