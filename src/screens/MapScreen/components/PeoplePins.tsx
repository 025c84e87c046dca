import {useAtomValue} from 'jotai';

import {describeMember} from '@/domain/memberStatus';
import {useColors} from '@/hooks/useColors';
import {useNow} from '@/hooks/useNow';
import {useServices} from '@/services/ServicesProvider';

import {selectionAtom, zoomLevelAtom} from '../atoms';
import {clusterPeople} from '../clusterPeople';
import {useLocatedPeople} from '../hooks/usePeople';
import ClusterPin from './ClusterPin';
import PersonPin from './PersonPin';

const ACCURACY_FILL_ALPHA = '26';

export default function PeoplePins() {
  const {Circle} = useServices().map;
  const colors = useColors();
  const nowMs = useNow();
  const people = useLocatedPeople();
  const selection = useAtomValue(selectionAtom);
  const {individuals, clusters} = clusterPeople(
    people,
    useAtomValue(zoomLevelAtom),
  );
  const selected = people.find(
    ({userId}) => selection?.kind === 'member' && selection.userId === userId,
  )?.location;

  return (
    <>
      {selected?.accuracyM ? (
        <Circle
          center={selected}
          radiusM={selected.accuracyM}
          fillColor={colors.primary + ACCURACY_FILL_ALPHA}
        />
      ) : null}
      {individuals.map(person => (
        <PersonPin
          key={person.userId}
          {...person}
          description={describeMember(person.status, person.location, nowMs)}
        />
      ))}
      {clusters.map(cluster => (
        <ClusterPin
          key={cluster.people.map(person => person.userId).join()}
          {...cluster}
        />
      ))}
    </>
  );
}
