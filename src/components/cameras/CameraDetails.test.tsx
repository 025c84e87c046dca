import {renderScreen} from '@dev/testing/renderScreen';
import {CAMERA} from '@dev/testing/routeFixtures';
import {advanceTime, TestPhone} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import CameraDetails from './CameraDetails';

const renderCamera = (phone: TestPhone) =>
  renderScreen(phone, () => <CameraDetails camera={CAMERA} />);
const listImageUris = () =>
  screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);

it('requests no image without Core', async () => {
  await renderCamera(new TestPhone({user: {features: []}}));

  expect(screen.getByText('Live camera views come with Core.')).toBeVisible();
  expect(listImageUris()).toEqual([]);
});

it('loads the next frame through our server while the last one stays', async () => {
  await renderCamera(new TestPhone());

  fireEvent(screen.UNSAFE_getByType(Image), 'load');
  await advanceTime(5000);

  expect(listImageUris()).toEqual([
    'https://porchlight.test/cameras/camera-1/views/0?requestedAt=1781107200000',
    'https://porchlight.test/cameras/camera-1/views/0?requestedAt=1781107205000',
  ]);
});

it('says when the camera does not answer', async () => {
  await renderCamera(new TestPhone());

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(
    screen.getByText("Can't reach this camera. Still trying."),
  ).toBeVisible();
});
