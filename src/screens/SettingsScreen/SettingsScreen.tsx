import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import BellIcon from 'lucide-react-native/icons/bell';
import EyeIcon from 'lucide-react-native/icons/eye';
import HouseIcon from 'lucide-react-native/icons/house';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PlugIcon from 'lucide-react-native/icons/plug';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SirenIcon from 'lucide-react-native/icons/siren';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UsersIcon from 'lucide-react-native/icons/users';

import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import MapDataCredit from '@/components/map/MapDataCredit';
import LockedBadge from '@/components/plan/LockedBadge';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import {PLAN_NAMES} from '@/constants/plans';
import {getHome} from '@/domain/geo';
import {getHeldPlanId} from '@/domain/plans';
import {useCircle} from '@/hooks/useCircle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import type {StackScreenProps} from '@/navigation/types';

import {useSignOut} from './hooks/useSignOut';

export default function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>) {
  const user = useCurrentUser();
  const circle = useCircle().data;
  const signOut = useSignOut();
  const planId =
    circle && circle.planType !== 'none'
      ? circle.planType
      : getHeldPlanId(user);

  return (
    <Screen title="Settings">
      <ListRow
        leading={<Avatar name={user.displayName} userId={user.id} size={56} />}
        title={user.displayName}
        subtitle="Edit your name, photo and phone"
        onPress={() => navigation.navigate('Profile')}
      />
      <Section title="People and places">
        <ListRow
          icon={UsersIcon}
          title="Circle"
          subtitle={circle === null ? 'Create or join a circle' : circle?.name}
          onPress={() => navigation.navigate('Circle')}
        />
        <ListRow
          icon={HouseIcon}
          title="Home"
          trailing={!getHome(user) && <Badge label="Not set" tone="moderate" />}
          onPress={() => navigation.navigate('Home')}
        />
        <ListRow
          icon={MapPinIcon}
          title="Spots"
          trailing={<LockedBadge feature="spots" tierName="Core" />}
          onPress={() => navigation.navigate('Spots')}
        />
        <ListRow
          icon={BellIcon}
          title="Alerts"
          subtitle="Arrivals, departures and battery"
          onPress={() => navigation.navigate('Alerts')}
        />
      </Section>
      <Section title="Safety and privacy">
        <ListRow
          icon={SirenIcon}
          tone="danger"
          title="SOS contacts"
          onPress={() => navigation.navigate('SosContacts')}
        />
        <ListRow
          icon={ShieldCheckIcon}
          title="Protection checklist"
          onPress={() => navigation.navigate('Protection')}
        />
        <ListRow
          icon={EyeIcon}
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
      <Section title="Your Porchlight">
        <ListRow
          icon={BadgeCheckIcon}
          title="Plan"
          trailing={
            circle !== undefined && <Badge label={PLAN_NAMES[planId]} />
          }
          onPress={() => navigation.navigate('Plan')}
        />
        <ListRow
          icon={PlugIcon}
          title="Integrations"
          onPress={() => navigation.navigate('Integrations')}
        />
        <ListRow
          icon={SmartphoneIcon}
          title="Devices"
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon={KeyRoundIcon}
          title="Account"
          subtitle={user.email}
          trailing={
            !user.isEmailConfirmed && <Badge label="Confirm" tone="moderate" />
          }
          onPress={() => navigation.navigate('Account')}
        />
      </Section>
      <Button
        label="Sign out"
        variant="secondary"
        icon={LogOutIcon}
        onPress={signOut}
      />
      <MapDataCredit />
    </Screen>
  );
}
