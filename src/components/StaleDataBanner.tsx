import type {UseQueryResult} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';

import {isOnlineAtom} from '@/atoms/device';
import {formatAge} from '@/domain/formatTime';
import {useNow} from '@/hooks/useNow';

import Banner from './Banner';

/** Shows the age of cached data while it cannot be refreshed. */
export default function StaleDataBanner({query}: {query: UseQueryResult}) {
  const isOnline = useAtomValue(isOnlineAtom);
  const now = useNow();
  if ((isOnline && !query.isError) || query.dataUpdatedAt === 0) {
    return null;
  }
  const cause = isOnline ? "Can't refresh" : "You're offline";
  return (
    <Banner
      tone="moderate"
      icon={CloudOffIcon}
      message={`${cause}. Updated ${formatAge(query.dataUpdatedAt, now)}.`}
      action={{label: 'Retry', onPress: query.refetch}}
    />
  );
}
