import PhoneIcon from 'lucide-react-native/icons/phone';

import type {CircleMember, SafetyCheck} from '@/api/generated';
import Avatar from '@/components/Avatar';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import SafetyAnswerBadge from '@/components/storms/SafetyAnswerBadge';
import {formatAge} from '@/domain/formatTime';
import {useDialer} from '@/hooks/useDialer';

interface Props {
  member: CircleMember;
  check: SafetyCheck;
}

export default function AnswerRow({member, check}: Props) {
  const openDialer = useDialer();
  const {userId, displayName, phone} = member;
  return (
    <ListRow
      title={displayName}
      subtitle={describeAnswerTime(check, userId)}
      leading={<Avatar name={displayName} userId={userId} />}
      trailing={
        <>
          <SafetyAnswerBadge check={check} userId={userId} />
          {phone !== '' && (
            <IconButton
              icon={PhoneIcon}
              color="primary"
              label={`Call ${displayName}`}
              onPress={() => openDialer(phone)}
            />
          )}
        </>
      }
    />
  );
}

function describeAnswerTime(check: SafetyCheck, userId: string): string {
  const answer = check.answers.find(candidate => candidate.userId === userId);
  if (!answer) {
    return `Asked ${formatAge(check.requestedAt)}`;
  }
  const isOutdated = answer.status === 'safe' && answer.checkId !== check.id;
  return `${isOutdated ? 'Was safe' : 'Answered'} ${formatAge(answer.answeredAt)}`;
}
