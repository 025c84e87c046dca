import {useQuery} from '@tanstack/react-query';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SearchIcon from 'lucide-react-native/icons/search';
import {useState} from 'react';

import {createPlaceNameQuery} from '@/api/geocoding';
import {isPausedAtom, latestFixAtom} from '@/atoms/location';
import type {PlacePickerOptions} from '@/atoms/placePicker';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import Screen from '@/components/Screen';
import {getHome, type NamedPlace} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useSession} from '@/runtime/SessionProvider';
import {useServices} from '@/services/ServicesProvider';

import CenterPin from '../components/CenterPin';

const STREET_ZOOM = 16;
const MIN_SELECTION_ZOOM = 11;
const UNITED_STATES_CAMERA = {center: {lat: 39, lng: -96}, zoom: 3};

interface Props {
  options: PlacePickerOptions;
  onSelect(place: NamedPlace): void;
  onOpenSearch(): void;
}

export default function PinSection({options, onSelect, onOpenSearch}: Props) {
  const session = useSession();
  const {MapView} = useServices().map;
  const home = getHome(useCurrentUser());
  const [initialCamera] = useState(() => {
    // Naming the pin sends its position to the server.
    const {store} = session;
    const fix = store.get(isPausedAtom) ? null : store.get(latestFixAtom);
    const center = options.initialPoint ?? fix ?? home;
    return center ? {center, zoom: STREET_ZOOM} : UNITED_STATES_CAMERA;
  });
  const [{center, zoom}, setCamera] = useState(initialCamera);
  const canSelect = zoom >= MIN_SELECTION_ZOOM;
  const nameQuery = useQuery({
    ...createPlaceNameQuery(session, center),
    enabled: canSelect,
  });
  const name = nameQuery.data?.name ?? 'Dropped pin';

  return (
    <Screen
      title={options.title}
      isScrollable={false}
      headerTrailing={
        <IconButton
          icon={SearchIcon}
          label="Search instead"
          onPress={onOpenSearch}
        />
      }
      footer={
        <>
          <ListRow
            icon={MapPinIcon}
            title={canSelect ? name : 'Zoom in to place the pin'}
            subtitle="Drag the map to move the pin"
          />
          <Button
            label="Use this spot"
            isDisabled={!canSelect}
            onPress={() => onSelect({name, lat: center.lat, lng: center.lng})}
          />
        </>
      }>
      <MapView
        accessibilityLabel="Map with a pin at its center"
        initialCenter={initialCamera.center}
        initialZoom={initialCamera.zoom}
        onViewportChange={setCamera}
      />
      <CenterPin />
    </Screen>
  );
}
