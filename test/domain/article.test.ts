import { getFeaturedArticle, suggestArticles } from '../../src/domain/article';

const ARTICLES = [
  { id: 'a', category: 'marine' },
  { id: 'b', category: 'health' },
  { id: 'c', category: 'marine' },
  { id: 'd', category: 'marine' },
  { id: 'e', category: 'marine' },
];

it('features the next article from midnight in Taiwan', () => {
  const ids = ['2027-01-11T23:59:00+08:00', '2027-01-12T00:00:00+08:00'].map(
    (time) => getFeaturedArticle(ARTICLES, Date.parse(time)).id,
  );
  expect(ids).toEqual(['e', 'a']);
});

it('features nothing from an empty list', () => {
  expect(getFeaturedArticle([], 0)).toBeNull();
});

it('suggests the next two articles of the category, wrapping around', () => {
  expect(suggestArticles(ARTICLES, ARTICLES[3]).map(({ id }) => id)).toEqual([
    'e',
    'a',
  ]);
});

it('never suggests the article itself', () => {
  expect(suggestArticles(ARTICLES, ARTICLES[1])).toEqual([]);
});
