import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import Paywall from '@/components/plan/Paywall';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import type {StackScreenProps} from '@/navigation/types';

/** With a `feature`, it returns to the previous screen as soon as the plan includes it. */
export default function PlanScreen({
  navigation,
  route,
}: StackScreenProps<'Plan'>) {
  const feature = route.params?.feature;
  const {features} = useCurrentUser();
  const isUnlocked = feature !== undefined && features.includes(feature);

  useFocusEffect(
    useCallback(() => {
      if (isUnlocked) {
        navigation.goBack();
      }
    }, [isUnlocked, navigation]),
  );

  return <Paywall feature={feature} />;
}
