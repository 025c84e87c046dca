import {useSetAtom} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import CarIcon from 'lucide-react-native/icons/car';
import ClockIcon from 'lucide-react-native/icons/clock';
import HouseIcon from 'lucide-react-native/icons/house';
import PauseIcon from 'lucide-react-native/icons/pause';
import {memo} from 'react';
import {match} from 'ts-pattern';

import PersonMarker from '@/components/map/PersonMarker';
import {formatAge} from '@/domain/formatTime';
import {formatSpeed} from '@/domain/formatUnits';

import {focusAtom, selectionAtom} from '../atoms';
import type {LocatedPerson} from '../people';

interface Props extends LocatedPerson {
  description: string;
}

function PersonPin({description, ...person}: Props) {
  const {userId, name, isSelf, status, location} = person;
  const setSelection = useSetAtom(selectionAtom);
  const setFocus = useSetAtom(focusAtom);
  const showMember = isSelf ? setFocus : setSelection;
  return (
    <PersonMarker
      {...getCaption(person)}
      people={[person]}
      position={location}
      isDimmed={status === 'stale'}
      accessibilityLabel={`${isSelf ? 'You' : name}, ${description}`}
      onPress={() => showMember({kind: 'member', userId})}
    />
  );
}

function getCaption(person: LocatedPerson) {
  const {speedMps, at} = person.location;
  return match(person)
    .returnType<{label: string; icon?: LucideIcon}>()
    .with({status: 'paused'}, () => ({label: 'Paused', icon: PauseIcon}))
    .with({status: 'stale'}, () => ({label: formatAge(at), icon: ClockIcon}))
    .with({isSelf: true}, () => ({label: 'You'}))
    .with({status: 'home'}, () => ({label: 'Home', icon: HouseIcon}))
    .with({status: 'driving'}, () => ({
      label: speedMps === undefined ? 'Driving' : formatSpeed(speedMps),
      icon: CarIcon,
    }))
    .otherwise(({name}) => ({label: name}));
}

export default memo(PersonPin);
