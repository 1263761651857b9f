import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createArticle,
  createContentServices,
  openScreen,
} from '../../support/content';
import { pressControl } from '../../support/interactions';

async function openArticle(overrides = {}, otherArticles = []) {
  const services = createContentServices({
    articles: [createArticle(overrides), ...otherArticles],
  });
  await openScreen(services, 'Article', { articleId: 'tides' });
  return services;
}

function failCover() {
  const cover = screen.getByRole('img', { name: 'The Earth and the Moon' });
  fireEvent(within(cover).getByTestId('remote-image'), 'error');
}

it('draws a Markdown heading as a heading', async () => {
  await openArticle({ body: '## Spring tides\n\nThey are the highest.' });

  expect(
    screen.getByRole('heading', { name: 'Spring tides' }),
  ).toBeOnTheScreen();
});

it('shows raw HTML as text', async () => {
  await openArticle({ body: '<b>High</b> tide' });

  expect(screen.getByText('<b>High</b> tide')).toBeOnTheScreen();
});

it('opens a link in the body', async () => {
  const services = await openArticle({
    body: 'See [the table](https://example.com/t).',
  });

  await pressControl('the table', 'link');

  expect(services.device.openUrl).toHaveBeenCalledWith('https://example.com/t');
});

it('opens a source', async () => {
  const services = await openArticle({
    sources: [
      { title: 'Tide tables', publisher: 'CWA', url: 'https://example.com/s' },
    ],
  });

  await pressControl(/Tide tables/, 'link');

  expect(services.device.openUrl).toHaveBeenCalledWith('https://example.com/s');
});

it('lists a source that is not a web page without a link', async () => {
  await openArticle({
    sources: [{ title: 'Tide tables', publisher: 'CWA', url: 'tel:119' }],
  });

  expect(screen.getByText('Tide tables')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('says when the picture cannot load', async () => {
  await openArticle();

  failCover();

  expect(screen.getByText("The picture couldn't load")).toBeOnTheScreen();
});

it('loads the picture again on reconnect', async () => {
  const services = await openArticle();
  failCover();

  await act(async () => services.device.emitReconnect());

  expect(screen.queryByText("The picture couldn't load")).toBeNull();
});

it('says that a health article is not a diagnosis', async () => {
  await openArticle({ category: 'health' });

  expect(screen.getByText(/not a diagnosis/)).toBeOnTheScreen();
});

it('shares a card and the text without markup', async () => {
  const services = await openArticle({ body: 'The sea rises **twice**.' });

  await pressControl('Share');

  await waitFor(() =>
    expect(services.share.openSheet).toHaveBeenCalledWith({
      title: 'Two tides a day',
      message:
        'Two tides a day\n\nThe sea rises twice.\n\nFrom Science in Sunisle',
      imageUri: expect.stringContaining(
        'Two tides a day|Marine · 4 min|The Moon pulls the sea.',
      ),
    }),
  );
});

it('returns from a suggested article to the first one', async () => {
  await openArticle({}, [
    createArticle({
      id: 'kuroshio',
      title: 'Kuroshio',
      body: 'A warm current.',
    }),
  ]);
  await pressControl(/^Kuroshio/);
  await screen.findByText('A warm current.');

  await pressControl('Back');

  expect(screen.getByText('The sea rises twice.')).toBeOnTheScreen();
});

it('says that a deleted article is gone, and offers no Share', async () => {
  await openArticle({ id: 'another' });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
