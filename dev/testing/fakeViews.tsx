import {useImperativeHandle} from 'react';
import {Pressable, View} from 'react-native';

import type {DateTimePickerProps} from '@/services/dateTimePicker';
import type {MapService, MapViewProps, MarkerProps} from '@/services/map';

// Each fake passes its props to a host view, so a test can read them or fire their events:
// fireEvent(screen.getByTestId('map'), 'longPress', {lat, lng}).
function createHostView<Props extends object>(testID: string) {
  return (props: Props) => <View testID={testID} {...props} />;
}

const MapHost = createHostView<MapViewProps>('map');

function FakeMapView({ref, ...props}: MapViewProps) {
  useImperativeHandle(ref, () => ({moveTo() {}, fitTo() {}}));
  return <MapHost {...props} />;
}

function FakeMarker(props: MarkerProps) {
  return <Pressable testID="marker" {...props} />;
}

export const fakeMap: MapService = {
  MapView: FakeMapView,
  Marker: FakeMarker,
  Polyline: createHostView('polyline'),
  Polygon: createHostView('polygon'),
  Circle: createHostView('circle'),
};

export const FakeDateTimePicker =
  createHostView<DateTimePickerProps>('dateTimePicker');
