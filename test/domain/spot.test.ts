import { spotDraftSchema } from '../../src/domain/spot';
import { createSpotDraft } from '../support/spots';

it('trims the name, full-width spaces included', () => {
  const draft = createSpotDraft({ name: '\u3000八斗子 ' });

  expect(spotDraftSchema.parse(draft).name).toBe('八斗子');
});

it.each([
  ['nameRequired', { name: '  ' }],
  ['nameTooLong', { name: '港'.repeat(41) }],
  ['positionRequired', { townshipCode: undefined }],
  ['tooManySpecies', { speciesIds: ['a', 'b', 'c', 'd', 'e', 'f'] }],
])('reports %s', (expectedCode, values) => {
  const { error } = spotDraftSchema.safeParse(createSpotDraft(values));

  expect(error.issues.map(({ message }) => message)).toEqual([expectedCode]);
});
