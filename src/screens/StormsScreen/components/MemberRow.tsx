import {useQuery} from '@tanstack/react-query';

import {createCircleMapQuery} from '@/api/circleMap';
import Avatar from '@/components/Avatar';
import ListRow from '@/components/ListRow';
import SafetyAnswerBadge from '@/components/storms/SafetyAnswerBadge';
import {describeMember, getDisplayStatus} from '@/domain/memberStatus';
import {useCircleMembers} from '@/hooks/useCircle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useNow} from '@/hooks/useNow';
import {useSafetyCheck} from '@/hooks/useSafetyCheck';
import {useSession} from '@/runtime/SessionProvider';

export default function MemberRow({userId}: {userId: string}) {
  const currentUser = useCurrentUser();
  const members = useCircleMembers();
  const nowMs = useNow();
  const {check} = useSafetyCheck();
  const {data: locations} = useQuery(createCircleMapQuery(useSession()));
  const isSelf = userId === currentUser.id;
  const profile = isSelf
    ? currentUser
    : members.find(member => member.userId === userId);
  if (!profile) {
    return null;
  }
  const location = locations?.find(member => member.userId === userId);
  const status = locations ? getDisplayStatus(location, nowMs) : 'unavailable';

  return (
    <ListRow
      title={isSelf ? 'You' : profile.displayName}
      subtitle={describeMember(status, location, nowMs)}
      leading={<Avatar name={profile.displayName} userId={userId} />}
      trailing={check && <SafetyAnswerBadge check={check} userId={userId} />}
    />
  );
}
