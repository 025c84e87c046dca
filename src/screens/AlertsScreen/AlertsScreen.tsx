import {useQuery} from '@tanstack/react-query';
import BatteryLowIcon from 'lucide-react-native/icons/battery-low';

import {createAlertSettingsQuery} from '@/api/alertSettings';
import AlertRequirementBanner from '@/components/alerts/AlertRequirementBanner';
import AlertToggle from '@/components/alerts/AlertToggle';
import PlaceAlertToggles from '@/components/alerts/PlaceAlertToggles';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {useSession} from '@/runtime/SessionProvider';

import MemberAlerts from './sections/MemberAlerts';
import SpotAlerts from './sections/SpotAlerts';

export default function AlertsScreen() {
  const query = useQuery(createAlertSettingsQuery(useSession()));
  return (
    <Screen title="Alerts">
      <Text className="text-muted">
        Choose what you hear about the people who share their location with you.
        SOS and storm alerts are always on.
      </Text>
      <AlertRequirementBanner />
      <QueryView query={query}>
        {settings => (
          <>
            <Section title="Home">
              <PlaceAlertToggles settings={settings} />
            </Section>
            <SpotAlerts settings={settings} />
            <Section title="Phones">
              <AlertToggle
                settings={settings}
                topic={{kind: 'low_battery'}}
                icon={BatteryLowIcon}
                title="Low battery"
                subtitle="Once, when it drops to 15%"
              />
            </Section>
            <MemberAlerts settings={settings} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
