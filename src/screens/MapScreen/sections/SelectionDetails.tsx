import {match} from 'ts-pattern';

import CameraDetails from '@/components/cameras/CameraDetails';

import type {MapSelection} from '../atoms';
import SheetContent from '../components/SheetContent';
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
    .with({kind: 'camera'}, ({camera}) => (
      <SheetContent title={camera.name}>
        <CameraDetails key={camera.id} camera={camera} />
      </SheetContent>
    ))
    .with({kind: 'layers'}, () => <LayerOptions />)
    .exhaustive();
}
