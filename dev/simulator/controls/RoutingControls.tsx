import {createTrack, locateOnTrack} from '@/domain/routeProgress';
import {getActiveRoute} from '@/domain/routes';

import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {devApi} from '../devApi';
import {useSimulator} from '../SimulatorProvider';

const DRIVING_SPEED_MPS = 15;
const STATIONARY_FIX = {
  accuracyM: 5,
  speedMps: 0,
  heading: null,
  altitudeM: null,
  timestampMs: 0,
};

export function RoutingControls() {
  const {geolocation, movement, userApi} = useSimulator();

  async function listPointsAhead() {
    const {trip} = await userApi.get('/trips/active');
    const {position} = geolocation;
    if (!trip || !position) {
      throw new Error('start a trip in the Routes tab first');
    }
    const track = createTrack(getActiveRoute(trip));
    const {traveledM} = locateOnTrack(
      track,
      {...STATIONARY_FIX, ...position},
      0,
    );
    const linesAhead = track.lines.filter(
      line => line.startM + line.lengthM > traveledM,
    );
    return [position, ...linesAhead.map(line => line.to)];
  }

  async function closeRoadAhead() {
    const points = await listPointsAhead();
    const middleIndex = Math.floor(points.length / 2);
    await devApi.post('/roads/close', {
      points: points.slice(middleIndex - 1, middleIndex + 1),
    });
  }

  return (
    <ControlSection title="Routes">
      <ActionButton
        label="Drive the active trip"
        onPress={async () =>
          movement.followPath(await listPointsAhead(), DRIVING_SPEED_MPS)
        }
      />
      <ActionButton label="Close a road ahead" onPress={closeRoadAhead} />
      <ActionButton
        label="Take the road feeds offline"
        onPress={() => devApi.post('/roads/offline')}
      />
      <ActionButton
        label="Reopen roads and feeds"
        onPress={() => devApi.post('/roads/reopen')}
      />
    </ControlSection>
  );
}
