import { matchReturningPeople } from './match-returning-people';
import { observePeople } from './observe-people';
import { buildBody, RED } from '../../../test/support/domain/build-detections';

const observeBody = (tMs: number, centerX: number) =>
  observePeople({ tMs, detections: [buildBody(centerX)] })[0]!;

/** `colorDistance` is in the sRGB levels of `computeAppearanceDistance`. */
function isRecognized({ exitX = 0.4, entryX = 0.6, absenceMs = 2500, colorDistance = 35 }) {
  const appearance = RED.map((level, index) =>
    index % 3 === 2 ? level + 1.5 * colorDistance : level,
  );
  const arrival = { firstObservation: observeBody(absenceMs, entryX), appearance };
  const absentPerson = { observation: observeBody(0, exitX), appearance: RED };
  return matchReturningPeople([arrival], [absentPerson], () => true).has(arrival);
}

it('recognizes similar colors on the other side after a long absence', () => {
  expect(isRecognized({ exitX: 0.05, entryX: 0.95, absenceMs: 30_000, colorDistance: 20 })).toBe(
    true,
  );
});

describe('someone with doubtful colors', () => {
  it('is the person who just vanished in mid-frame', () => {
    expect(isRecognized({ absenceMs: 2500 })).toBe(true);
  });

  it('is not a person who vanished long before', () => {
    expect(isRecognized({ absenceMs: 8000 })).toBe(false);
  });

  it('is not the person who just left at the side', () => {
    expect(isRecognized({ exitX: 0.95, entryX: 0.95 })).toBe(false);
  });
});

it('does not take clearly different colors for the person who just vanished', () => {
  expect(isRecognized({ colorDistance: 50 })).toBe(false);
});
