import {useNavigation} from '@react-navigation/native';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';

import Button from '@/components/Button';
import GrantToggle from '@/components/sharing/GrantToggle';
import Text from '@/components/Text';
import type {DisplayStatus} from '@/domain/memberStatus';
import {useGrants} from '@/hooks/useGrants';

import MemberFacts from '../components/MemberFacts';
import MemberSummary from '../components/MemberSummary';
import NextEventRow from '../components/NextEventRow';
import SheetContent from '../components/SheetContent';
import {useOtherPeople} from '../hooks/usePeople';

const STATUS_EXPLANATIONS: Partial<Record<DisplayStatus, string>> = {
  paused: 'Their pin returns when they resume sharing.',
  hidden: 'Only they can turn sharing on, from their own phone.',
  unknown: "Their phone hasn't sent a location. It may have location off.",
  stale: 'They may have moved since.',
};

export default function MemberDetails({userId}: {userId: string}) {
  const {navigate} = useNavigation();
  const person = useOtherPeople().find(other => other.userId === userId);
  const grant = useGrants().grants.find(({toUserId}) => toUserId === userId);
  if (!person) {
    return <SheetContent title="No longer in your circle" />;
  }
  const {name, status, location} = person;
  const explanation = STATUS_EXPLANATIONS[status];

  return (
    <SheetContent title={name} header={<MemberSummary person={person} />}>
      {explanation ? <Text variant="caption">{explanation}</Text> : null}
      {location && <MemberFacts location={location} />}
      <NextEventRow userId={userId} />
      <View className="flex-row flex-wrap gap-2">
        {location && (
          <Button
            icon={NavigationIcon}
            label="Route to them"
            isCompact
            className="grow"
            onPress={() =>
              navigate('RoutePlanner', {
                destination: {name, lat: location.lat, lng: location.lng},
              })
            }
          />
        )}
        <Button
          icon={MessageCircleIcon}
          label="Chat"
          variant={location ? 'secondary' : 'primary'}
          isCompact
          className="grow"
          onPress={() => navigate('Thread', {userId})}
        />
      </View>
      {grant && <GrantToggle grant={grant} title="Share my location" />}
    </SheetContent>
  );
}
