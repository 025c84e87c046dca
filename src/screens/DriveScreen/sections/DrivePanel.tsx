import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CloudSunRainIcon from 'lucide-react-native/icons/cloud-sun-rain';
import ListIcon from 'lucide-react-native/icons/list';
import SplitIcon from 'lucide-react-native/icons/split';
import {useState} from 'react';
import {View} from 'react-native';

import type {Route, Trip} from '@/api/generated';
import {earlierTraveledMAtom, traveledMAtom} from '@/atoms/trip';
import {endTrip} from '@/background/trip/tripActions';
import Button from '@/components/Button';
import ConditionsSheet from '@/components/routes/ConditionsSheet';
import MapPanel from '@/components/routes/MapPanel';
import RouteAlertBanner from '@/components/routes/RouteAlertBanner';
import Text from '@/components/Text';
import {formatDuration, formatTime} from '@/domain/formatTime';
import {formatDistance} from '@/domain/formatUnits';
import {computeElapsedS, listRemainingSegments} from '@/domain/routeProgress';
import {ROUTE_LABELS} from '@/domain/routes';
import {useNow} from '@/hooks/useNow';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useSession} from '@/runtime/SessionProvider';

import PanelAction from '../components/PanelAction';
import DriveNotice from './DriveNotice';
import RouteSwitcherSheet from './RouteSwitcherSheet';
import TurnListSheet from './TurnListSheet';

interface Props {
  trip: Trip;
  route: Route;
}

export default function DrivePanel({trip, route}: Props) {
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const nowMs = useNow();
  const traveledM = useAtomValue(traveledMAtom);
  const earlierM = useAtomValue(earlierTraveledMAtom);
  const [sheet, setSheet] = useState<
    'switcher' | 'turns' | 'conditions' | null
  >(null);
  const remainingS = route.etaS - computeElapsedS(route, traveledM);
  const segments = listRemainingSegments(route, traveledM);
  const percent = Math.round(
    (100 * (earlierM + traveledM)) / (earlierM + route.distanceM),
  );
  const closeSheet = () => setSheet(null);

  async function confirmEnd() {
    const isConfirmed = await confirm({
      title: 'End this trip?',
      message: `Directions to ${trip.destName} will stop.`,
      confirmLabel: 'End trip',
      cancelLabel: 'Keep driving',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      endTrip(session);
    }
  }

  return (
    <MapPanel maxHeight="45%">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title">
            {formatDuration(remainingS)} · {ROUTE_LABELS[route.kind]}
          </Text>
          <Text variant="caption">
            {formatDistance(route.distanceM - traveledM)} · arrive{' '}
            {formatTime(nowMs + remainingS * 1000)} in typical traffic
          </Text>
        </View>
        <Button
          label="End"
          variant="destructive"
          isCompact
          onPress={confirmEnd}
        />
      </View>
      <View
        role="progressbar"
        aria-label="Trip progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full bg-primary"
          style={{width: `${percent}%`}}
        />
      </View>
      <RouteAlertBanner segments={segments} />
      <DriveNotice segments={segments} />
      <View className="flex-row gap-2">
        {!trip.ignoresCrime && (
          <PanelAction
            icon={SplitIcon}
            label="Switch route"
            onPress={() => setSheet('switcher')}
          />
        )}
        <PanelAction
          icon={ListIcon}
          label="Turns"
          onPress={() => setSheet('turns')}
        />
        <PanelAction
          icon={CloudSunRainIcon}
          label="Along the way"
          onPress={() => setSheet('conditions')}
        />
      </View>
      {sheet === 'switcher' && (
        <RouteSwitcherSheet trip={trip} route={route} onClose={closeSheet} />
      )}
      {sheet === 'turns' && (
        <TurnListSheet
          route={route}
          traveledM={traveledM}
          onClose={closeSheet}
        />
      )}
      {sheet === 'conditions' && (
        <ConditionsSheet
          route={route}
          sources={trip.sources}
          plannedAt={trip.plannedAt}
          traveledM={traveledM}
          onClose={closeSheet}
        />
      )}
    </MapPanel>
  );
}
