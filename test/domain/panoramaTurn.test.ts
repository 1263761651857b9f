import { integrateRotation } from '../../src/domain/panoramaTurn';

it('turns right when the phone turns clockwise', () => {
  expect(integrateRotation({ x: 0, y: -Math.PI }, 50).yawDeg).toBeCloseTo(9);
});

it('looks up when the top of the phone tilts towards the user', () => {
  expect(integrateRotation({ x: Math.PI, y: 0 }, 50).pitchDeg).toBeCloseTo(9);
});

it('counts a pause of the sensor as 100 ms', () => {
  expect(integrateRotation({ x: 0, y: -Math.PI }, 60_000).yawDeg).toBeCloseTo(
    18,
  );
});

it('ignores a timestamp that runs backwards', () => {
  expect(integrateRotation({ x: 0, y: -Math.PI }, -50).yawDeg).toBeCloseTo(0);
});
