import {useAtomValue} from 'jotai';
import {type RefObject, useEffect, useEffectEvent} from 'react';
import {match} from 'ts-pattern';

import type {MapHandle, MapPadding} from '@/services/map';

import {focusAtom, STREET_ZOOM} from '../atoms';
import {useLocatedPeople} from '../hooks/usePeople';

interface Props {
  mapRef: RefObject<MapHandle | null>;
  padding: MapPadding;
}

/** Moves the map to the focus. It is a component so that a new position does not render the map. */
export default function FocusController({mapRef, padding}: Props) {
  const focus = useAtomValue(focusAtom);
  const people = useLocatedPeople();
  const followed = people.find(
    ({userId}) => focus?.kind === 'member' && focus.userId === userId,
  )?.location;
  const userIds = people.map(person => person.userId).join();

  const showFocus = useEffectEvent(() => {
    const map = mapRef.current;
    match(focus)
      .with({kind: 'everyone'}, () =>
        map?.fitTo(people.map(person => person.location)),
      )
      .with(
        {kind: 'member'},
        () => followed && map?.moveTo(followed, STREET_ZOOM),
      )
      .with({kind: 'point'}, ({point, zoom}) => map?.moveTo(point, zoom))
      .with(null, () => {})
      .exhaustive();
  });
  // Keeps the zoom that the user chose.
  const followMember = useEffectEvent(() => {
    if (followed) {
      mapRef.current?.moveTo(followed);
    }
  });

  useEffect(() => followMember(), [followed?.lat, followed?.lng]);
  useEffect(() => showFocus(), [focus, userIds, padding.top, padding.bottom]);
  return null;
}
