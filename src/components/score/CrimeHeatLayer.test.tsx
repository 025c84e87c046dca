import {renderScreen} from '@dev/testing/renderScreen';
import {TestPhone} from '@dev/testing/TestPhone';
import {screen} from '@testing-library/react-native';

import CrimeHeatLayer from './CrimeHeatLayer';
import CrimeHeatLegend from './CrimeHeatLegend';

const VIEWPORT = {
  center: {lat: 38.5, lng: -120.2},
  zoom: 14,
  bounds: {south: 38.4, west: -120.3, north: 38.6, east: -120.1},
};

function LayerWithLegend() {
  return (
    <>
      <CrimeHeatLayer viewport={VIEWPORT} />
      <CrimeHeatLegend viewport={VIEWPORT} />
    </>
  );
}

it('draws a cell in the color of its level', async () => {
  const phone = new TestPhone();
  const cells = [{level: 5, polyline: '_p~iF~ps|U'}];
  phone.api.respond('GET /crime/heat', {coverage: 'covered', cells});

  await renderScreen(phone, LayerWithLegend);

  expect(screen.getByTestId('polygon').props).toMatchObject({
    points: [{lat: 38.5, lng: -120.2}],
    fillColor: '#C8102E66',
  });
});

it.each([
  ['no_data', 'No crime data on this map'],
  ['too_wide', 'Zoom in to see crime'],
])('explains an empty layer with coverage %s', async (coverage, expected) => {
  const phone = new TestPhone();
  phone.api.respond('GET /crime/heat', {coverage, cells: []});

  await renderScreen(phone, LayerWithLegend);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says that the layer failed to load', async () => {
  const phone = new TestPhone();
  phone.api.refuse('GET /crime/heat', 500);

  await renderScreen(phone, LayerWithLegend);

  expect(screen.getByText("Can't load the crime map")).toBeOnTheScreen();
});
