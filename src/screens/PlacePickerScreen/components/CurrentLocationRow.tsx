import {useMutation} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';

import type {Coordinate} from '@/api/generated';
import {createPlaceNameQuery} from '@/api/geocoding';
import {latestFixAtom} from '@/atoms/location';
import ListRow from '@/components/ListRow';
import type {NamedPlace} from '@/domain/geo';
import {useSession} from '@/runtime/SessionProvider';

const LABEL = 'Current location';

interface Props {
  onSelect(place: NamedPlace): void;
}

/** Looks up the address, since "Current location" means nothing once saved or sent. */
export default function CurrentLocationRow({onSelect}: Props) {
  const session = useSession();
  const fix = useAtomValue(latestFixAtom);
  const nameLookup = useMutation({
    mutationFn: (point: Coordinate) =>
      session.queryClient.fetchQuery(createPlaceNameQuery(session, point)),
  });
  if (!fix) {
    return null;
  }
  return (
    <ListRow
      icon={LocateFixedIcon}
      title={LABEL}
      subtitle={nameLookup.isPending ? 'Finding the address…' : undefined}
      onPress={() =>
        nameLookup.mutate(fix, {
          onSettled: result =>
            onSelect({name: result?.name ?? LABEL, lat: fix.lat, lng: fix.lng}),
        })
      }
    />
  );
}
