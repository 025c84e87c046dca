import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import type {StormFeature} from '@/api/generated';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import {useCircleMembers} from '@/hooks/useCircle';
import {useRequestSafetyCheck, useSafetyCheck} from '@/hooks/useSafetyCheck';

import ShareStormSheet from '../components/ShareStormSheet';

export default function StormActions({storm}: {storm?: StormFeature}) {
  const navigation = useNavigation();
  const hasOtherMembers = useCircleMembers().length > 1;
  const {canRequest} = useSafetyCheck();
  const request = useRequestSafetyCheck();
  const [isSharing, setIsSharing] = useState(false);

  return (
    <>
      <ErrorBanner error={request.error} />
      <View className="flex-row flex-wrap gap-2.5">
        {storm && (
          <Button
            label="Share"
            variant="secondary"
            className="grow"
            onPress={() => setIsSharing(true)}
          />
        )}
        {hasOtherMembers && (
          <Button
            label={canRequest ? "Ask who's safe" : 'See answers'}
            variant={storm ? 'primary' : 'tinted'}
            className="grow-[2]"
            isLoading={request.isPending}
            onPress={
              canRequest
                ? request.mutate
                : () => navigation.navigate('SafetyCheck')
            }
          />
        )}
      </View>
      {storm && isSharing && (
        <ShareStormSheet storm={storm} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}
