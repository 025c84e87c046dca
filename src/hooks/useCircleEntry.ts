import {StackActions, useNavigation} from '@react-navigation/native';

import {createCircleQuery} from '@/api/circle';
import type {Circle} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import {useSession} from '@/runtime/SessionProvider';

/** Returns the function to call after creating or joining a circle. It opens "Who can see you?". */
export function useCircleEntry(): (circle: Circle) => void {
  const session = useSession();
  const navigation = useNavigation();
  return circle => {
    session.queryClient.setQueryData(
      createCircleQuery(session).queryKey,
      circle,
    );
    void refetchResource(session.queryClient);
    navigation.dispatch(StackActions.popTo('Circle'));
    navigation.navigate('Sharing');
  };
}
