import polyline from '@mapbox/polyline';
import {useState} from 'react';

import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {Select} from '../components/Select';
import {LANDMARK_LABELS, type LandmarkId} from '../devApi';
import {useSimulator} from '../SimulatorProvider';

const DRIVING_SPEED_MPS = 15;
const WALKING_SPEED_MPS = 1.5;
const IMPACT_G = 5;

export function MovementControls() {
  const {accelerometer, demo, geolocation, movement, userApi} = useSimulator();
  const [landmarkId, setLandmarkId] = useState<LandmarkId>('school');
  const destination = demo.landmarks[landmarkId];
  const {position} = geolocation;

  async function followFastestRoute(speedMps: number) {
    const origin = position ?? demo.landmarks.home;
    const {routes} = await userApi.post('/routes', {
      body: {
        originLat: origin.lat,
        originLng: origin.lng,
        destLat: destination.lat,
        destLng: destination.lng,
      },
    });
    const path = polyline
      .decode(routes[0]!.polyline)
      .map(([lat, lng]) => ({lat, lng}));
    movement.followPath(path, speedMps);
  }

  function simulateImpact() {
    accelerometer.emitImpact(IMPACT_G);
    movement.stop();
  }

  function simulateSignalLoss() {
    movement.stop();
    geolocation.setPosition(null);
  }

  return (
    <ControlSection title="Movement" isOpen>
      <Select
        label="Destination"
        value={landmarkId}
        optionLabels={LANDMARK_LABELS}
        onChange={setLandmarkId}
      />
      <ActionButton
        label="Drive"
        onPress={() => followFastestRoute(DRIVING_SPEED_MPS)}
      />
      <ActionButton
        label="Walk"
        onPress={() => followFastestRoute(WALKING_SPEED_MPS)}
      />
      <ActionButton label="Jump" onPress={() => movement.jumpTo(destination)} />
      <ActionButton label="Stop" onPress={() => movement.stop()} />
      <ActionButton label={`${IMPACT_G} g impact`} onPress={simulateImpact} />
      <ActionButton label="Lose GPS" onPress={simulateSignalLoss} />
      <p>
        {position
          ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)} at ${position.speedMps ?? 0} m/s`
          : 'No position'}
      </p>
    </ControlSection>
  );
}
