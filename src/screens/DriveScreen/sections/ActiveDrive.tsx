import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';

import type {Trip} from '@/api/generated';
import type {Track} from '@/domain/routeProgress';
import {useServices} from '@/services/ServicesProvider';

import DriveMap from './DriveMap';
import DrivePanel from './DrivePanel';
import NextStepCard from './NextStepCard';

interface Props {
  trip: Trip;
  track: Track;
}

export default function ActiveDrive({trip, track}: Props) {
  const {keepAwake} = useServices();
  useFocusEffect(useCallback(() => keepAwake.activate(), [keepAwake]));

  return (
    <View className="flex-1 bg-fill">
      <DriveMap
        trip={trip}
        track={track}
        header={<NextStepCard route={track.route} />}
      />
      <DrivePanel trip={trip} route={track.route} />
    </View>
  );
}
