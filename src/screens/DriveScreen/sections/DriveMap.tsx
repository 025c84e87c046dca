import {useNavigation} from '@react-navigation/native';
import {useAtom} from 'jotai';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import FlagIcon from 'lucide-react-native/icons/flag';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import VolumeIcon from 'lucide-react-native/icons/volume-2';
import VolumeOffIcon from 'lucide-react-native/icons/volume-x';
import {type ReactNode, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {RoadCamera, Trip} from '@/api/generated';
import {isGuidanceMutedAtom} from '@/atoms/trip';
import CameraDetails from '@/components/cameras/CameraDetails';
import CameraMarkers from '@/components/cameras/CameraMarkers';
import IconButton from '@/components/IconButton';
import IconMarker from '@/components/map/IconMarker';
import {PANEL_OVERLAP} from '@/components/routes/MapPanel';
import RouteLine from '@/components/routes/RouteLine';
import SosButton from '@/components/sos/SosButton';
import type {Track} from '@/domain/routeProgress';
import {getDestination, listCameras} from '@/domain/routes';
import Sheet from '@/modals/Sheet';
import type {MapHandle} from '@/services/map';
import {useServices} from '@/services/ServicesProvider';

import CarMarker from '../components/CarMarker';

const DRIVING_ZOOM = 16;

interface Props {
  trip: Trip;
  track: Track;
  header: ReactNode;
}

export default function DriveMap({trip, track, header}: Props) {
  const {MapView} = useServices().map;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const [camera, setCamera] = useState<RoadCamera | null>(null);
  const [isMuted, setIsMuted] = useAtom(isGuidanceMutedAtom);
  const destination = getDestination(trip);

  function toggleOverview() {
    setIsFollowing(!isFollowing);
    if (isFollowing) {
      mapRef.current?.fitTo(track.points);
    }
  }

  return (
    <View className="flex-1">
      <MapView
        ref={mapRef}
        accessibilityLabel={`Route to ${trip.destName}`}
        initialCenter={track.points[0] ?? destination}
        initialZoom={DRIVING_ZOOM}
        padding={{top: headerHeight, right: 0, bottom: PANEL_OVERLAP, left: 0}}
        onDrag={() => setIsFollowing(false)}>
        <RouteLine points={track.points} />
        <CameraMarkers
          cameras={listCameras(track.route)}
          onSelect={setCamera}
        />
        <IconMarker
          icon={FlagIcon}
          position={destination}
          accessibilityLabel={trip.destName}
        />
        <CarMarker
          isFollowed={isFollowing}
          onFollow={fix => mapRef.current?.moveTo(fix, DRIVING_ZOOM)}
        />
      </MapView>
      <View
        pointerEvents="box-none"
        className="absolute inset-0 gap-2 px-3 pb-8">
        <View
          pointerEvents="box-none"
          style={{paddingTop: insets.top + 8}}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          {header}
        </View>
        <View pointerEvents="box-none" className="flex-row gap-1">
          <IconButton
            variant="floating"
            icon={ChevronLeftIcon}
            label="Back"
            onPress={navigation.goBack}
          />
          <View pointerEvents="none" className="flex-1" />
          <IconButton
            variant="floating"
            icon={isFollowing ? MapIcon : LocateFixedIcon}
            label={isFollowing ? 'Show the whole route' : 'Follow my position'}
            onPress={toggleOverview}
          />
          <IconButton
            variant="floating"
            icon={isMuted ? VolumeOffIcon : VolumeIcon}
            label={isMuted ? 'Unmute directions' : 'Mute directions'}
            onPress={() => setIsMuted(!isMuted)}
          />
        </View>
      </View>
      <View className="absolute bottom-8 right-5">
        <SosButton />
      </View>
      {camera && (
        <Sheet title={camera.name} onClose={() => setCamera(null)}>
          <CameraDetails camera={camera} onNavigate={() => setCamera(null)} />
        </Sheet>
      )}
    </View>
  );
}
