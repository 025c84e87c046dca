import {LEO_ID, MAYA_ID} from '@dev/testing/fixtures';
import {renderScreen} from '@dev/testing/renderScreen';
import {SosTestPhone} from '@dev/testing/sosFixtures';
import {advanceTime} from '@dev/testing/TestPhone';
import {fireEvent, screen} from '@testing-library/react-native';

import SosContactsScreen from './SosContactsScreen';

const getMayaSwitch = () => screen.getByRole('switch', {name: 'Maya'});

it('adds a circle member to the existing contacts', async () => {
  const phone = new SosTestPhone();
  const contactIds = [LEO_ID, MAYA_ID];
  phone.api.respond('PUT /sos/contacts', {contactIds, externalContacts: []});
  await renderScreen(phone, SosContactsScreen);

  fireEvent.press(getMayaSwitch());
  await advanceTime(100);

  expect(phone.listBodies('PUT /sos/contacts')).toEqual([{contactIds}]);
  expect(getMayaSwitch()).toBeChecked();
});

it('reverts a change that was not saved, and says why', async () => {
  const phone = new SosTestPhone();
  phone.api.refuse('PUT /sos/contacts', 500, {message: 'Please try again.'});
  await renderScreen(phone, SosContactsScreen);

  fireEvent.press(getMayaSwitch());
  await advanceTime(100);

  expect(screen.getByText('Please try again.')).toBeOnTheScreen();
  expect(getMayaSwitch()).not.toBeChecked();
});
