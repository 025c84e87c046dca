import {View} from 'react-native';

import Avatar from '@/components/Avatar';
import QueryView from '@/components/QueryView';
import Text from '@/components/Text';
import {useGrants} from '@/hooks/useGrants';

import GrantToggle from './GrantToggle';

/** One switch per other circle member. The screen around it reports being offline. */
export default function GrantToggleList() {
  const {query, grants} = useGrants();
  if (!query.data) {
    return <QueryView query={query}>{() => null}</QueryView>;
  }
  if (grants.length === 0) {
    return (
      <Text className="py-2 text-muted">
        No one else is in your circle yet. People who join can't see you until
        you turn them on here.
      </Text>
    );
  }
  return (
    <View>
      {grants.map(grant => (
        <GrantToggle
          key={grant.toUserId}
          grant={grant}
          title={grant.member.displayName}
          leading={
            <Avatar name={grant.member.displayName} userId={grant.toUserId} />
          }
        />
      ))}
    </View>
  );
}
