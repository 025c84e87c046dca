import {computeDestinationPoint} from 'geolib';
import {useEffect, useState} from 'react';

import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {useSimulator} from '../SimulatorProvider';

const TRAIL_SPEED_MPS = 3;
const CLIMB_RATE_MPS = 0.5;

export function HistoryControls() {
  const {demo, geolocation, movement} = useSimulator();
  const [isClimbing, setIsClimbing] = useState(false);

  useEffect(() => {
    if (!isClimbing) {
      return undefined;
    }
    movement.stop();
    const timer = setInterval(() => {
      const position = geolocation.position ?? demo.landmarks.trailhead;
      const heading = 45 + 60 * Math.sin(Date.now() / 15_000);
      const point = computeDestinationPoint(position, TRAIL_SPEED_MPS, heading);
      geolocation.setPosition({
        lat: point.latitude,
        lng: point.longitude,
        speedMps: TRAIL_SPEED_MPS,
        altitudeM: (geolocation.position?.altitudeM ?? 0) + CLIMB_RATE_MPS,
      });
    }, 1000);
    return () => {
      clearInterval(timer);
      movement.stop();
    };
  }, [demo, geolocation, isClimbing, movement]);

  return (
    <ControlSection title="Hikes">
      <ActionButton
        label="Climb a trail"
        isSelected={isClimbing}
        onPress={() => setIsClimbing(!isClimbing)}
      />
    </ControlSection>
  );
}
