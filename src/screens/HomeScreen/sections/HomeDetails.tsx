import {useMutation, useQuery} from '@tanstack/react-query';
import HouseIcon from 'lucide-react-native/icons/house';
import TrashIcon from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import type {Coordinate} from '@/api/generated';
import {createPlaceNameQuery} from '@/api/geocoding';
import {updateProfile} from '@/api/profile';
import {refetchResource} from '@/api/queryCache';
import Chip from '@/components/Chip';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';
import {formatDistance} from '@/domain/formatUnits';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast} from '@/utils/toast';

import HomeMap from '../components/HomeMap';

const RADIUS_OPTIONS_M = [75, 150, 300, 500];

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
      <HomeMap home={home} radiusM={selectedRadiusM} />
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
        <View
          role="radiogroup"
          aria-label="Radius"
          className="mt-2 flex-row flex-wrap gap-2">
          {RADIUS_OPTIONS_M.map(optionM => (
            <Chip
              key={optionM}
              label={formatDistance(optionM)}
              isSelected={optionM === selectedRadiusM}
              onPress={() => radiusChange.mutate(optionM)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
