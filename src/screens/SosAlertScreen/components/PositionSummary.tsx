import {useNavigation} from '@react-navigation/native';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PhoneIcon from 'lucide-react-native/icons/phone';
import ShareIcon from 'lucide-react-native/icons/share';
import {View} from 'react-native';

import type {SosEvent} from '@/api/generated';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import {buildMapUrl} from '@/domain/emergencyLinks';
import {describePosition, formatSosHeadline} from '@/domain/sos';
import {useDialer} from '@/hooks/useDialer';
import {useNow} from '@/hooks/useNow';
import {useServices} from '@/services/ServicesProvider';
import {showErrorToast} from '@/utils/toast';

export default function PositionSummary({event}: {event: SosEvent}) {
  const {displayName, phone, position} = event;
  const navigation = useNavigation();
  const {share} = useServices();
  const openDialer = useDialer();
  const {title, details} = describePosition(position, useNow(10_000));
  return (
    <View className="gap-3">
      <View className="-mr-2 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{details}</Text>
        </View>
        {position && (
          <IconButton
            icon={ShareIcon}
            label="Share this location"
            onPress={() =>
              share
                .shareText(
                  `${formatSosHeadline(event)}: ${buildMapUrl(position)}`,
                )
                .catch(showErrorToast)
            }
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {position && (
          <Button
            label="Route to them"
            icon={NavigationIcon}
            variant="tinted"
            isCompact
            className="grow"
            onPress={() =>
              navigation.navigate('RoutePlanner', {
                destination: {
                  name: displayName,
                  lat: position.lat,
                  lng: position.lng,
                },
              })
            }
          />
        )}
        {phone ? (
          <Button
            label="Call"
            accessibilityLabel={`Call ${displayName}`}
            icon={PhoneIcon}
            variant="tinted"
            isCompact
            className="grow"
            onPress={() => openDialer(phone)}
          />
        ) : null}
      </View>
    </View>
  );
}
