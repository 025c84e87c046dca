import {useNavigation} from '@react-navigation/native';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';

import {PAUSE_QUEUE} from '@/background/location/pause';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import QueryView from '@/components/QueryView';
import Section from '@/components/Section';
import {type MemberGrant, useGrants} from '@/hooks/useGrants';
import {useOutboxItems} from '@/hooks/useOutboxItems';

export default function CurrentViewersSection() {
  const navigation = useNavigation();
  const {query, grants} = useGrants();
  const isPausePending = useOutboxItems(PAUSE_QUEUE).some(item => item.payload);
  const viewers = grants.filter(grant => grant.canViewNow);

  function describeAccess(grant: MemberGrant): string {
    if (grant.hasSosOverride) {
      return 'Until your SOS ends';
    }
    return isPausePending || !grant.enabled
      ? 'Sees your last location until your change is saved'
      : 'Live location';
  }

  return (
    <Section title="Who can see you now">
      <QueryView query={query}>
        {() =>
          viewers.length === 0 ? (
            <ListRow icon={EyeOffIcon} tone="muted" title="No one" />
          ) : (
            viewers.map(grant => (
              <ListRow
                key={grant.toUserId}
                title={grant.member.displayName}
                subtitle={describeAccess(grant)}
                leading={
                  <Avatar
                    name={grant.member.displayName}
                    userId={grant.toUserId}
                  />
                }
              />
            ))
          )
        }
      </QueryView>
      {grants.length > 0 && (
        <Button
          label="Choose who can see you"
          variant="tinted"
          isCompact
          className="mt-1"
          onPress={() => navigation.navigate('Sharing')}
        />
      )}
    </Section>
  );
}
