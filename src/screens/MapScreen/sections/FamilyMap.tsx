import {useNavigation} from '@react-navigation/native';
import {useAtom, useSetAtom} from 'jotai';
import HouseIcon from 'lucide-react-native/icons/house';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {useRef} from 'react';

import IconMarker from '@/components/map/IconMarker';
import {getHome} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import type {MapHandle, MapPadding} from '@/services/map';
import {useServices} from '@/services/ServicesProvider';

import {focusAtom, selectionAtom, STREET_ZOOM, viewportAtom} from '../atoms';
import FocusController from '../components/FocusController';
import MapLayers from '../components/MapLayers';
import PeoplePins from '../components/PeoplePins';

// The contiguous United States, shown until there is a position or a Home.
const OVERVIEW = {center: {lat: 39.8, lng: -98.6}, zoom: 3};

export default function FamilyMap({padding}: {padding: MapPadding}) {
  const {MapView} = useServices().map;
  const navigation = useNavigation();
  const mapRef = useRef<MapHandle>(null);
  const home = getHome(useCurrentUser());
  const [selection, setSelection] = useAtom(selectionAtom);
  const setFocus = useSetAtom(focusAtom);
  const setViewport = useSetAtom(viewportAtom);

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel="Family map"
        initialCenter={home ?? OVERVIEW.center}
        initialZoom={home ? STREET_ZOOM : OVERVIEW.zoom}
        padding={padding}
        onPress={() => setSelection(null)}
        onLongPress={point => navigation.navigate('WorryScore', {point})}
        onDrag={() => setFocus(null)}
        onViewportChange={setViewport}>
        <MapLayers />
        {home && (
          <IconMarker
            icon={HouseIcon}
            size={32}
            position={home}
            accessibilityLabel="Your Home"
            onPress={() =>
              setSelection({kind: 'place', place: {...home, name: 'Home'}})
            }
          />
        )}
        {selection?.kind === 'place' && (
          <IconMarker
            icon={MapPinIcon}
            position={selection.place}
            accessibilityLabel={selection.place.name}
            zIndex={1}
          />
        )}
        <PeoplePins />
      </MapView>
      <FocusController mapRef={mapRef} padding={padding} />
    </>
  );
}
