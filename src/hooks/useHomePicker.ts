import {useMutation} from '@tanstack/react-query';

import {updateProfile} from '@/api/profile';
import {getHome} from '@/domain/geo';
import {useSession} from '@/runtime/SessionProvider';

import {useCurrentUser} from './useCurrentUser';
import {usePlacePicker} from './usePlacePicker';

/** Returns a mutation that opens the place picker and saves the result as Home. */
export function useHomePicker() {
  const session = useSession();
  const pickPlace = usePlacePicker();
  const home = getHome(useCurrentUser());
  return useMutation({
    mutationFn: async () => {
      const place = await pickPlace({
        title: 'Set Home',
        initialPoint: home ?? undefined,
        isHomeHidden: true,
      });
      if (place) {
        await updateProfile(session, {homeLat: place.lat, homeLng: place.lng});
      }
    },
  });
}
