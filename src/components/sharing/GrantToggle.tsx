import {useAtomValue} from 'jotai';
import {match} from 'ts-pattern';

import {isOnlineAtom} from '@/atoms/device';
import {isPausedAtom} from '@/atoms/location';
import {setGrant} from '@/background/location/grants';
import type {ListRowProps} from '@/components/ListRow';
import ToggleRow from '@/components/ToggleRow';
import {useHasFeature} from '@/hooks/useCurrentUser';
import type {MemberGrant} from '@/hooks/useGrants';
import {useSession} from '@/runtime/SessionProvider';

interface Props extends Pick<ListRowProps, 'title' | 'leading'> {
  grant: MemberGrant;
}

export default function GrantToggle({grant, ...rowProps}: Props) {
  const session = useSession();
  const isOnline = useAtomValue(isOnlineAtom);
  const isPaused = useAtomValue(isPausedAtom);
  const hasPlan = useHasFeature('location_sharing');
  const subtitle = match({...grant, isOnline, isPaused, hasPlan})
    .with({isPending: true, isOnline: false}, () => "Saves when you're online")
    .with({isPending: true}, () => 'Saving…')
    .with({hasSosOverride: true}, () => 'Sees you until your SOS ends')
    .with({enabled: false}, () => "Can't see you")
    .with({hasPlan: false}, () => 'Sees you once you have a Family plan')
    .with({isPaused: true}, () => 'Sees “Paused” until you resume')
    .otherwise(() => 'Can see you');

  return (
    <ToggleRow
      {...rowProps}
      subtitle={subtitle}
      accessibilityLabel={`Share my location with ${grant.member.displayName}`}
      value={grant.enabled}
      onChange={enabled =>
        setGrant(session, {toUserId: grant.toUserId, enabled})
      }
    />
  );
}
