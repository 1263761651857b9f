import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { WarningBadge } from '../../../src/components/warnings/WarningBadge';
import { getDateRange } from '../../../src/domain/warning';
import { StoresContext } from '../../../src/hooks/useStores';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';
import { loadStores } from '../../support/renderApp';
import { createWarning } from '../../support/warnings';

async function renderBadge(props) {
  const stores = await loadStores();
  await stores.warnings.receiveUpdate({
    warnings: [createWarning()],
    cancelledIds: [],
  });
  render(
    <StoresContext value={stores}>
      <I18nextProvider i18n={stores.i18n}>
        <ThemeProvider>
          <WarningBadge fallback={<Text>Umbrella</Text>} {...props} />
        </ThemeProvider>
      </I18nextProvider>
    </StoresContext>,
  );
}

it('states kind and severity to a screen reader', async () => {
  await renderBadge({ townshipCode: '63000030' });

  expect(
    screen.getByLabelText('Advisory: Heavy rain advisory, until today 15:40'),
  ).toBeOnTheScreen();
});

it.each([
  ['another township', { townshipCode: '63000020' }],
  [
    'a date after the warning',
    { townshipCode: '63000030', range: getDateRange('2027-07-15') },
  ],
])('shows the fallback for %s', async (_description, props) => {
  await renderBadge(props);

  expect(screen.getByText('Umbrella')).toBeOnTheScreen();
});
