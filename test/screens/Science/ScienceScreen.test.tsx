import { screen } from '@testing-library/react-native';
import {
  createArticle,
  createContentServices,
  openScreen,
  publishRecords,
} from '../../support/content';
import { pressControl } from '../../support/interactions';

const TIDES = createArticle();
const DENGUE = createArticle({
  id: 'dengue',
  category: 'health',
  title: 'Dengue',
  summary: 'Empty the saucer.',
});

function listArticles() {
  return screen
    .queryAllByRole('button', { name: /· \d+ min$/ })
    .map(({ props }) => props.accessibilityLabel)
    .sort();
}

let services;
beforeEach(() => {
  services = createContentServices({ articles: [TIDES, DENGUE] });
});

it('lists each article once, with its category and reading time', async () => {
  await openScreen(services, 'Science');

  expect(listArticles()).toEqual([
    'Dengue, Health · 4 min',
    'Two tides a day, Marine · 4 min',
  ]);
});

it('filters by the selected tab', async () => {
  await openScreen(services, 'Science');

  await pressControl('Marine', 'tab');

  expect(listArticles()).toEqual(['Two tides a day, Marine · 4 min']);
});

it('says when a category has no articles', async () => {
  await openScreen(services, 'Science');

  await pressControl('Astronomy', 'tab');

  expect(screen.getByText('No articles here yet')).toBeOnTheScreen();
});

it('lists only health articles as Disease Education', async () => {
  await openScreen(services, 'Science', { category: 'health' });

  expect(
    screen.getByRole('heading', { name: 'Disease education' }),
  ).toBeOnTheScreen();
  expect(listArticles()).toEqual(['Dengue, Health · 4 min']);
});

it('drops an article that was unpublished after Home loaded the list', async () => {
  await openScreen(services);
  publishRecords(services, '/articles', [TIDES]);

  await pressControl(/^Science/);

  expect(listArticles()).toEqual(['Two tides a day, Marine · 4 min']);
});

it('keeps the list offline, with a note', async () => {
  await openScreen(services);
  services.api.isOffline = true;

  await pressControl(/^Science/);

  expect(
    screen.getByText(/^Offline\. Articles you have opened/),
  ).toBeOnTheScreen();
  expect(listArticles()).toHaveLength(2);
});

it('loads the list on Retry', async () => {
  services.api.isOffline = true;
  await openScreen(services, 'Science');
  services.api.isOffline = false;

  await pressControl('Retry');

  expect(listArticles()).toHaveLength(2);
});

describe('the Home tile', () => {
  it('names the featured article', async () => {
    await openScreen(createContentServices());

    expect(
      screen.getByRole('button', { name: 'Science, Two tides a day' }),
    ).toBeOnTheScreen();
  });

  it('has a line before any article has loaded', async () => {
    services.api.isOffline = true;
    await openScreen(services);

    expect(
      screen.getByRole('button', { name: 'Science, Stories to read together' }),
    ).toBeOnTheScreen();
  });
});
