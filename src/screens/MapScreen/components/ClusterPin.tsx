import {useSetAtom} from 'jotai';
import ClockIcon from 'lucide-react-native/icons/clock';
import HouseIcon from 'lucide-react-native/icons/house';
import {memo} from 'react';

import PersonMarker from '@/components/map/PersonMarker';
import {formatList} from '@/domain/formatText';

import {focusAtom, selectionAtom} from '../atoms';
import type {PersonCluster} from '../clusterPeople';

const MAX_NAMED_COUNT = 2;

function ClusterPin({center, people, expansionZoom}: PersonCluster) {
  const setSelection = useSetAtom(selectionAtom);
  const setFocus = useSetAtom(focusAtom);
  const names = formatList(
    people.map(({name, isSelf}) => (isSelf ? 'You' : name)),
  );
  const isHome = people.every(({status}) => status === 'home');
  // One old position is enough to make "they are together" uncertain.
  const isStale = people.some(({status}) => status === 'stale');

  function openCluster() {
    const userIds = people.flatMap(({userId, isSelf}) =>
      isSelf ? [] : userId,
    );
    const [userId] = userIds;
    if (expansionZoom !== null) {
      setFocus({kind: 'point', point: center, zoom: expansionZoom});
    } else if (userId && userIds.length === 1) {
      setSelection({kind: 'member', userId});
    } else {
      setSelection({kind: 'group', userIds});
    }
  }

  return (
    <PersonMarker
      people={people}
      position={center}
      label={
        people.length > MAX_NAMED_COUNT ? `${people.length} people` : names
      }
      icon={isStale ? ClockIcon : isHome ? HouseIcon : undefined}
      isDimmed={isStale}
      accessibilityLabel={isStale ? `${names}, last seen here` : names}
      onPress={openCluster}
    />
  );
}

// Clustering builds new objects whenever anyone moves.
export default memo(
  ClusterPin,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);
