import {useSetAtom} from 'jotai';

import Touchable from '@/components/Touchable';

import {selectionAtom} from '../atoms';
import MemberSummary from '../components/MemberSummary';
import SheetContent from '../components/SheetContent';
import {useOtherPeople} from '../hooks/usePeople';

/** Lists people whom no zoom level separates. */
export default function GroupDetails({userIds}: {userIds: string[]}) {
  const setSelection = useSetAtom(selectionAtom);
  const people = useOtherPeople().filter(({userId}) =>
    userIds.includes(userId),
  );
  return (
    <SheetContent title="People here">
      {people.map(person => (
        <Touchable
          key={person.userId}
          onPress={() => setSelection({kind: 'member', userId: person.userId})}>
          <MemberSummary person={person} />
        </Touchable>
      ))}
    </SheetContent>
  );
}
