import {useNavigation} from '@react-navigation/native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Text from '@/components/Text';
import {formatAge} from '@/domain/formatTime';
import {useCircleMembers} from '@/hooks/useCircle';
import {useSafetyCheck} from '@/hooks/useSafetyCheck';
import {useSession} from '@/runtime/SessionProvider';

const ANSWER_TITLES = {
  safe: "You said you're safe",
  needs_help: 'You said you need help',
};

/** Takes the user's answer to "Ask who's safe", and lets them change it. */
export default function SafetyPrompt() {
  const navigation = useNavigation();
  const {userId} = useSession();
  const members = useCircleMembers();
  const {check, ownStatus, isAnswerQueued, answerFailure, sendAnswer} =
    useSafetyCheck();
  if (!check) {
    return null;
  }
  const requester = members.find(member => member.userId === check.requesterId);
  const requesterName =
    check.requesterId === userId ? 'You' : requester?.displayName;
  const deliveryText = isAnswerQueued
    ? "Not sent yet. We'll keep trying."
    : 'Your circle can see your answer.';

  function requestHelp() {
    sendAnswer('needs_help');
    navigation.navigate('Sos');
  }

  return (
    <Card className="gap-3">
      <View aria-live="polite">
        <Text variant="heading">
          {ownStatus ? ANSWER_TITLES[ownStatus] : 'Are you safe?'}
        </Text>
        <Text variant="caption">
          {ownStatus
            ? deliveryText
            : `${requesterName ?? 'Your circle'} asked ${formatAge(check.requestedAt)}. Answering doesn't share your location.`}
        </Text>
      </View>
      {answerFailure && (
        <Banner tone="danger" icon={CircleAlertIcon} message={answerFailure} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={ownStatus === 'needs_help' ? 'Open SOS' : 'Need help'}
          variant="destructive"
          className="grow"
          onPress={requestHelp}
        />
        {ownStatus !== 'safe' && (
          <Button
            label="I'm safe"
            className="grow"
            onPress={() => sendAnswer('safe')}
          />
        )}
      </View>
    </Card>
  );
}
