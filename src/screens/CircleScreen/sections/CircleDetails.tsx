import {useNavigation} from '@react-navigation/native';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import SirenIcon from 'lucide-react-native/icons/siren';
import {View} from 'react-native';

import type {Circle} from '@/api/generated';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import PlanEndBanner from '@/components/plan/PlanEndBanner';
import Section from '@/components/Section';
import GrantToggleList from '@/components/sharing/GrantToggleList';
import {PLAN_NAMES} from '@/constants/plans';
import {describeDeparture} from '@/domain/circle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';

import InviteCard from '../components/InviteCard';
import MemberRow from '../components/MemberRow';
import {removeMember} from '../removeMember';

export default function CircleDetails({circle}: {circle: Circle}) {
  const session = useSession();
  const navigation = useNavigation();
  const {members, maxMembers, planType} = circle;
  const isOwner = circle.ownerId === session.userId;
  const user = useCurrentUser();
  const losses =
    user.familyPlan === 'none'
      ? 'chat, calendar and plan.'
      : `chat and calendar. ${PLAN_NAMES[user.familyPlan]} stays yours.`;
  const departure = useDestructiveAction({
    title: `Leave ${circle.name}?`,
    message: `Location sharing and SOS alerts between you and the circle end, and you lose its ${losses} ${describeDeparture(circle, user)}`,
    confirmLabel: 'Leave',
    action: () => removeMember(session, session.userId),
  });

  return (
    <>
      <PlanEndBanner
        action={{
          label: 'See plans',
          onPress: () => navigation.navigate('Plan'),
        }}
      />
      {members.length < maxMembers && (
        <InviteCard circle={circle} canReplaceCode={isOwner} />
      )}
      <Section
        title="Members"
        description={`${members.length} of ${maxMembers}`}>
        {members.map(member => (
          <MemberRow
            key={member.userId}
            member={member}
            canRemove={isOwner && member.role !== 'owner'}
          />
        ))}
      </Section>
      {members.length > 1 && (
        <Section title="Share your location with">
          <GrantToggleList />
        </Section>
      )}
      <View>
        <ListRow
          icon={SirenIcon}
          tone="danger"
          title="SOS contacts"
          onPress={() => navigation.navigate('SosContacts')}
        />
        <ListRow
          icon={BadgeCheckIcon}
          title="Plan"
          trailing={
            planType === 'none' ? (
              <Badge label="No Family plan" tone="muted" />
            ) : (
              <Badge label={PLAN_NAMES[planType]} />
            )
          }
          onPress={() => navigation.navigate('Plan')}
        />
      </View>
      <Button
        label="Leave circle"
        variant="destructive"
        isLoading={departure.isPending}
        onPress={departure.start}
      />
    </>
  );
}
