import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import type {OpenShelter, StormFeature, StormReport} from '@/api/generated';
import {latestFixAtom} from '@/atoms/location';
import type {NamedPlace} from '@/domain/geo';
import {formatStormName, mustShelter} from '@/domain/storms';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useSession} from '@/runtime/SessionProvider';

const NO_SHELTER = "We couldn't find an open shelter to drive to";

const NOTICES = {
  no_origin: 'Turn on location or set your Home to find a route out.',
  no_map_data: 'No map data here. Follow the posted evacuation routes.',
  no_road: `${NO_SHELTER}, or a road outside the evacuation zones. Follow the posted evacuation routes.`,
  outside_zones: `${NO_SHELTER}. You're already outside the mapped evacuation zones.`,
  no_zone_data: `${NO_SHELTER}, and have no evacuation zone map here. Follow local officials.`,
};

/** Opens the planner for an evacuation. `notice` says why there is nowhere to route to. */
export function useRouteOut(report: StormReport, storms: StormFeature[]) {
  const {api, store, userId} = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmDriving(): Promise<boolean> {
    const warning = storms.find(storm => mustShelter(storm, report, userId));
    return (
      !warning ||
      confirm({
        title: "Shelter now. Don't drive",
        message: `A car is a dangerous place during a ${formatStormName(warning).toLowerCase()}. ${warning.advice}`,
        confirmLabel: 'Plan a route anyway',
        cancelLabel: "I'll stay",
        isDestructive: true,
      })
    );
  }

  function openPlanner(destination: NamedPlace) {
    navigation.navigate('RoutePlanner', {destination, isEvacuation: true});
  }

  async function offerRoad(destination: NamedPlace) {
    const isAccepted = await confirm({
      title: 'No open shelter found',
      message: `${NO_SHELTER}. You can still head for the nearest road outside the evacuation zones.`,
      confirmLabel: 'Route out of the zones',
    });
    if (isAccepted) {
      openPlanner(destination);
    }
  }

  const search = useMutation({
    async mutationFn(): Promise<string | null> {
      const origin = store.get(latestFixAtom) ?? report.origin;
      if (!origin) {
        return NOTICES.no_origin;
      }
      const {outcome, destination, shelterName} = await api.get(
        '/storms/evacuation-destination',
        {query: {lat: origin.lat, lng: origin.lng}},
      );
      if (outcome !== 'shelter' && outcome !== 'road') {
        return NOTICES[outcome];
      }
      if (destination && shelterName) {
        openPlanner({...destination, name: shelterName});
      } else if (destination) {
        void offerRoad({...destination, name: 'Outside the evacuation zones'});
      }
      return null;
    },
  });

  return {
    isPending: search.isPending,
    error: search.error,
    notice: search.data,
    async findRouteOut() {
      if (await confirmDriving()) {
        search.mutate();
      }
    },
    async routeToShelter({name, address, lat, lng}: OpenShelter) {
      if (await confirmDriving()) {
        openPlanner({name, address, lat, lng});
      }
    },
  };
}
