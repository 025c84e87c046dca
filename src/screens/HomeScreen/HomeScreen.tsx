import HouseIcon from 'lucide-react-native/icons/house';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ErrorBanner from '@/components/ErrorBanner';
import Screen from '@/components/Screen';
import {getHome} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useHomePicker} from '@/hooks/useHomePicker';

import HomeDetails from './sections/HomeDetails';

export default function HomeScreen() {
  const user = useCurrentUser();
  const home = getHome(user);
  const picker = useHomePicker();
  const footer = (
    <>
      <ErrorBanner error={picker.error} />
      <Button
        label={home ? 'Change Home' : 'Set Home'}
        isLoading={picker.isPending}
        onPress={picker.mutate}
      />
    </>
  );
  return (
    <Screen title="Home" footer={footer}>
      {home ? (
        <HomeDetails home={home} radiusM={user.homeRadiusM} />
      ) : (
        <EmptyState
          icon={HouseIcon}
          title="No Home yet"
          message="Set it to get storm warnings for your address, and so your family knows you made it back."
        />
      )}
    </Screen>
  );
}
