import {useAtom} from 'jotai';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import UsersIcon from 'lucide-react-native/icons/users';

import IconButton from '@/components/IconButton';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

import {focusAtom} from '../atoms';
import {useLocatedPeople} from '../hooks/usePeople';

/** Alternates between the user and the whole circle. */
export default function RecenterButton() {
  const {userId} = useSession();
  const people = useLocatedPeople();
  const [focus, setFocus] = useAtom(focusAtom);
  const hasOwnPosition = people.some(person => person.isSelf);
  const isOnSelf = focus?.kind === 'member' && focus.userId === userId;

  if (people.some(person => !person.isSelf) && (isOnSelf || !hasOwnPosition)) {
    return (
      <IconButton
        variant="floating"
        icon={UsersIcon}
        label="Show everyone"
        onPress={() => setFocus({kind: 'everyone'})}
      />
    );
  }
  return (
    <IconButton
      variant="floating"
      icon={LocateFixedIcon}
      label="Center on me"
      onPress={() =>
        hasOwnPosition
          ? setFocus({kind: 'member', userId})
          : showToast("Your phone hasn't found your location yet.")
      }
    />
  );
}
