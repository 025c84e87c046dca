import {useAtomValue} from 'jotai';

import {approximatePositionAtom} from '@/atoms/approximatePosition';
import {isPausedAtom} from '@/atoms/location';
import Screen from '@/components/Screen';
import type {StackScreenProps} from '@/navigation/types';

import NoPositionSection from './sections/NoPositionSection';
import ScoreSection from './sections/ScoreSection';

export default function WorryScoreScreen({
  navigation,
  route: {params},
}: StackScreenProps<'WorryScore'>) {
  const position = useAtomValue(approximatePositionAtom);
  const isPaused = useAtomValue(isPausedAtom);
  const point = params?.point ?? (isPaused ? null : position);
  return (
    <Screen title="Worry Score" contentClassName="gap-4">
      {point ? (
        <ScoreSection
          point={point}
          name={params?.name}
          isOwnPosition={point === position}
        />
      ) : (
        <NoPositionSection
          pausedPosition={position}
          onSelect={(selectedPoint, name) =>
            navigation.setParams({point: selectedPoint, name})
          }
        />
      )}
    </Screen>
  );
}
