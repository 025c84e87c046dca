import {useNavigation} from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';

import Banner from '@/components/Banner';
import SafetyPrompt from '@/components/storms/SafetyPrompt';
import {formatList} from '@/domain/formatText';
import {useCircleMembers} from '@/hooks/useCircle';
import {useSafetyCheck} from '@/hooks/useSafetyCheck';

/** The question until the user's answer is sent, and then the circle's tally. */
export default function SafetyCheckSection() {
  const navigation = useNavigation();
  const members = useCircleMembers();
  const {check, needsAnswer, isAnswerQueued} = useSafetyCheck();
  if (!check) {
    return null;
  }
  if (needsAnswer || isAnswerQueued) {
    return <SafetyPrompt />;
  }
  const namesNeedingHelp = members
    .filter(member =>
      check.answers.some(
        ({userId, status}) =>
          userId === member.userId && status === 'needs_help',
      ),
    )
    .map(member => member.displayName);
  const answerCount = check.answers.filter(
    ({checkId, userId}) => checkId === check.id && userId !== check.requesterId,
  ).length;
  const verb = namesNeedingHelp.length > 1 ? 'need' : 'needs';

  return (
    <Banner
      icon={UsersIcon}
      tone={namesNeedingHelp.length > 0 ? 'danger' : 'primary'}
      message={
        namesNeedingHelp.length > 0
          ? `${formatList(namesNeedingHelp)} ${verb} help`
          : `${answerCount} of ${members.length - 1} said they're safe`
      }
      action={{
        label: 'View',
        onPress: () => navigation.navigate('SafetyCheck'),
      }}
    />
  );
}
