import PhoneIcon from 'lucide-react-native/icons/phone';

import type {CircleMember, SafetyCheck} from '@/api/generated';
import Avatar from '@/components/Avatar';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import SafetyAnswerBadge from '@/components/storms/SafetyAnswerBadge';
import {buildCallUrl} from '@/domain/emergencyLinks';
import {formatAge} from '@/domain/formatTime';
import {useServices} from '@/services/ServicesProvider';
import {showErrorToast} from '@/utils/toast';

interface Props {
  member: CircleMember;
  check: SafetyCheck;
}

export default function AnswerRow({member, check}: Props) {
  const {linking} = useServices();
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
              onPress={() =>
                linking.openUrl(buildCallUrl(phone)).catch(showErrorToast)
              }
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
