import {useQuery} from '@tanstack/react-query';

import {createCircleMapQuery} from '@/api/circleMap';
import type {AlertSettings, MapMember} from '@/api/generated';
import AlertToggle from '@/components/alerts/AlertToggle';
import Avatar from '@/components/Avatar';
import Section from '@/components/Section';
import {useCircleMembers} from '@/hooks/useCircle';
import {useSession} from '@/runtime/SessionProvider';

export default function MemberAlerts({settings}: {settings: AlertSettings}) {
  const session = useSession();
  const mapMembers = useQuery(createCircleMapQuery(session)).data;
  const members = useCircleMembers().filter(
    ({userId}) => userId !== session.userId,
  );
  return members.length === 0 ? null : (
    <Section
      title="People"
      description="Switch someone off to get none of these alerts about them.">
      {members.map(({userId, displayName}) => (
        <AlertToggle
          key={userId}
          settings={settings}
          topic={{kind: 'member', targetId: userId}}
          leading={<Avatar name={displayName} userId={userId} />}
          title={displayName}
          subtitle={mapMembers && describeHiddenMember(mapMembers, userId)}
        />
      ))}
    </Section>
  );
}

function describeHiddenMember(mapMembers: MapMember[], userId: string) {
  const member = mapMembers.find(candidate => candidate.userId === userId);
  if (!member) {
    return 'No alerts until they share with you';
  }
  return member.status === 'paused' ? 'No alerts while paused' : undefined;
}
