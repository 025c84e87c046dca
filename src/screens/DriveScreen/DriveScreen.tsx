import {useAtomValue} from 'jotai';
import FlagIcon from 'lucide-react-native/icons/flag';

import {activeTripAtom, arrivalNameAtom, trackAtom} from '@/atoms/trip';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import type {StackScreenProps} from '@/navigation/types';

import ActiveDrive from './sections/ActiveDrive';

export default function DriveScreen({navigation}: StackScreenProps<'Drive'>) {
  const trip = useAtomValue(activeTripAtom);
  const track = useAtomValue(trackAtom);
  const arrivalName = useAtomValue(arrivalNameAtom);

  if (trip && track) {
    return <ActiveDrive trip={trip} track={track} />;
  }
  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        icon={FlagIcon}
        title={arrivalName === null ? 'This trip has ended' : "You've arrived"}
        message={arrivalName ?? 'Start a new one from Routes.'}
      />
    </Screen>
  );
}
