import {match} from 'ts-pattern';

import type {MapSelection} from '../atoms';
import GroupDetails from './GroupDetails';
import LayerOptions from './LayerOptions';
import MemberDetails from './MemberDetails';
import PlaceDetails from './PlaceDetails';

export default function SelectionDetails({
  selection,
}: {
  selection: MapSelection;
}) {
  return match(selection)
    .with({kind: 'member'}, ({userId}) => <MemberDetails userId={userId} />)
    .with({kind: 'group'}, ({userIds}) => <GroupDetails userIds={userIds} />)
    .with({kind: 'place'}, ({place}) => <PlaceDetails place={place} />)
    .with({kind: 'layers'}, () => <LayerOptions />)
    .exhaustive();
}
