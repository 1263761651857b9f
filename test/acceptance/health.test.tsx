import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { loadOnboardedStores, renderApp } from '../support/renderApp';

it('acceptance check 8: Location denied', async () => {
  const services = createFakeServices();
  services.location.permission = 'blocked';

  await renderApp(await loadOnboardedStores(services), 'MedicalMap');

  expect(screen.getByText('Choose a district')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Wanhua/ })).toBeOnTheScreen();
  expect(services.api.getRequests('/medical')).toEqual([]);
});
