import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {devApi} from '../devApi';
import {useSimulator} from '../SimulatorProvider';

const FLIGHT_SCENARIOS = {
  delay: 'Delay the next flight by 45 min',
  land: 'Land the next flight',
  cancel: 'Cancel the next flight',
};
const CAR_SCENARIOS = {
  unlock: 'Unlock the car',
  drive: 'Drive the car',
  offline: 'Take the car offline',
  park: 'Park and lock the car',
};

export function TravelControls() {
  const {userApi} = useSimulator();

  async function changeNextFlight(scenario: string) {
    const {flights} = await userApi.get('/flights');
    const flight = flights.find(
      ({status}) => status === 'scheduled' || status === 'departed',
    );
    if (!flight) {
      throw new Error('add a flight under Routes, Flights first');
    }
    await devApi.post(`/flights/${scenario}`, flight);
  }

  return (
    <>
      <ControlSection title="Flights">
        <p>UA 123, B6 12 and 9W 7 fly daily.</p>
        {Object.entries(FLIGHT_SCENARIOS).map(([scenario, label]) => (
          <ActionButton
            key={scenario}
            label={label}
            onPress={() => changeNextFlight(scenario)}
          />
        ))}
        <ActionButton
          label="Take flight data offline"
          onPress={() => devApi.post('/flights/offline')}
        />
        <ActionButton
          label="Bring flight data online"
          onPress={() => devApi.post('/flights/online')}
        />
      </ControlSection>
      <ControlSection title="Car">
        <p>Pairing code: CAR-1234. A change shows within a minute.</p>
        {Object.entries(CAR_SCENARIOS).map(([scenario, label]) => (
          <ActionButton
            key={scenario}
            label={label}
            onPress={() => devApi.post(`/car/${scenario}`)}
          />
        ))}
      </ControlSection>
    </>
  );
}
