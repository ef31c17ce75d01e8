import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyMatchEvent,
  createMatch,
  createSeededRandom,
  getNextDeadline,
  getRatingDelta,
  getWeekStart,
  pairPlayers,
} from '../src';
import { loadFullCatalogue, PROPERTY_OPTIONS } from './support/fixtures';

const { catalogue } = loadFullCatalogue();
const ENTRANTS = [
  { uid: 'a', handle: 'first', rating: 1000, language: 'en', startBand: 2 },
  { uid: 'b', handle: 'second', rating: 1000, language: 'ja', startBand: 6 },
];

/** A match with a clock that the test advances. It starts with round 1 just opened. */
class MatchDriver {
  now = 0;
  match = createMatch('battle', ENTRANTS, catalogue, createSeededRandom(3), 0);

  constructor() {
    this.advanceToDeadline();
  }

  applyEvent(event) {
    const { match, messages } = applyMatchEvent(this.match, event, this.now);
    this.match = match;
    return messages;
  }

  advanceToDeadline() {
    this.now = getNextDeadline(this.match);
    return this.applyEvent({ type: 'tick' });
  }

  advanceTime(durationMs: number) {
    const endTime = this.now + durationMs;
    while (getNextDeadline(this.match) <= endTime) this.advanceToDeadline();
    this.now = endTime;
  }

  sendAnswer(playerIndex, isCorrect: boolean, round = this.match.round) {
    const { answerIndex } = this.match.players[playerIndex].questions[this.match.round - 1];
    return this.applyEvent({ type: 'answer', playerIndex, round, choice: (answerIndex + (isCorrect ? 0 : 1)) % 4 });
  }

  playRounds(roundCount: number, isSecondPlayerCorrect = false) {
    for (let index = 0; index < roundCount; index++) {
      this.sendAnswer(0, true);
      this.sendAnswer(1, isSecondPlayerCorrect);
      this.advanceToDeadline();
    }
  }
}

test('both players get the same ten words, from midway between their bands', () => {
  const [first, second] = new MatchDriver().match.players.map((player) =>
    player.questions.map((question) => question.wordId),
  );

  expect(first).toEqual(second);
  expect(first.map((wordId) => catalogue.getWord(wordId).band)).toEqual(Array(10).fill(4));
});

test("a round goes out as texts in each player's language, without the answer", () => {
  const driver = new MatchDriver();
  driver.advanceToDeadline();

  const [english, japanese] = driver.advanceToDeadline().map(({ message }) => JSON.parse(JSON.stringify(message)));

  expect(Object.keys(english)).toEqual(['type', 'round', 'wordId', 'options', 'endsAt', 'timeLeftMs']);
  expect(japanese.options).toContain(catalogue.getWord(japanese.wordId).definition.ja);
});

test('a right answer with 7.9 s left scores 17, and a wrong one 0', () => {
  const driver = new MatchDriver();
  driver.advanceTime(2100);

  driver.playRounds(1);

  expect(driver.match.players.map((player) => player.score)).toEqual([17, 0]);
});

test('only the first answer to the open round counts', () => {
  const driver = new MatchDriver();
  driver.sendAnswer(0, false);

  const messages = [...driver.sendAnswer(0, true), ...driver.sendAnswer(1, true, 2)];

  expect(messages.map(({ message }) => message.code)).toEqual(['out_of_turn', 'out_of_turn']);
  expect(driver.match.players.map((player) => player.score)).toEqual([0, 0]);
});

test('an answer that arrives at 10 s is too late, even before the timer has fired', () => {
  const driver = new MatchDriver();
  driver.now += 10_000;

  driver.sendAnswer(0, true);

  expect(driver.match).toMatchObject({ phase: 'reveal', players: [{ score: 0 }, { score: 0 }] });
});

test.each([
  [false, 0],
  [true, null],
])('ten rounds finish the match (draw: %s)', (isDraw, winnerIndex) => {
  const driver = new MatchDriver();

  driver.playRounds(10, isDraw);

  expect(driver.match.outcome).toEqual({ status: 'finished', winnerIndex });
});

test('leaving loses the match, even when ahead', () => {
  const driver = new MatchDriver();
  driver.playRounds(5);

  driver.applyEvent({ type: 'leave', playerIndex: 0 });

  expect(driver.match.outcome).toEqual({ status: 'abandoned', winnerIndex: 1 });
});

test('a player who returns at 15 s gets the state of the round that has opened meanwhile', () => {
  const driver = new MatchDriver();
  driver.sendAnswer(0, true);
  driver.applyEvent({ type: 'disconnect', playerIndex: 0 });
  driver.advanceTime(15_000);

  const messages = driver.applyEvent({ type: 'reconnect', playerIndex: 0 });

  expect(messages.filter(({ playerIndex }) => playerIndex === 0).map(({ message }) => message)).toMatchObject([
    { type: 'matched' },
    { type: 'round', round: 2, timeLeftMs: 6200 },
    { type: 'score', yourScore: 20 },
  ]);
});

test.each([
  [14_000, { status: 'finished', winnerIndex: 0 }],
  [15_001, { status: 'abandoned', winnerIndex: 1 }],
])('after a drop in round 10, a return at %i ms decides the result', (absenceMs, outcome) => {
  const driver = new MatchDriver();
  driver.playRounds(9);
  driver.applyEvent({ type: 'disconnect', playerIndex: 0 });
  driver.advanceTime(13_000);
  expect(driver.match.outcome).toBeUndefined();

  driver.advanceTime(absenceMs - 13_000);
  driver.applyEvent({ type: 'reconnect', playerIndex: 0 });

  expect(driver.match.outcome).toEqual(outcome);
});

test('when both players drop, the first to forfeit loses', () => {
  const driver = new MatchDriver();
  driver.applyEvent({ type: 'disconnect', playerIndex: 1 });
  driver.advanceTime(500);
  driver.applyEvent({ type: 'disconnect', playerIndex: 0 });

  driver.advanceTime(60_000);

  expect(driver.match.outcome).toEqual({ status: 'abandoned', winnerIndex: 0 });
});

test('any sequence of events leads to one outcome, which then never changes', () => {
  const step = fc.record({
    type: fc.constantFrom('answer', 'answer', 'disconnect', 'reconnect'),
    playerIndex: fc.nat(1),
    round: fc.nat(11),
    choice: fc.nat(3),
    delayMs: fc.nat(9000),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const driver = new MatchDriver();
      const outcomes = new Set();
      for (const { delayMs, ...event } of [...steps, { type: 'tick', delayMs: 200_000 }]) {
        driver.advanceTime(delayMs);
        driver.applyEvent(event);
        if (driver.match.outcome) outcomes.add(driver.match.outcome);
      }
      expect(outcomes.size).toBe(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [1000, 1000, 1, 16],
  [1000, 1000, 0.5, 0],
  [1200, 1000, 0, -24],
  [1000, 1400, 0.5, 13],
])('rating %i against %i with result %d changes by %i', (rating, opponentRating, result, delta) => {
  expect(getRatingDelta(rating, opponentRating, result)).toBe(delta);
});

const pairRatings = (ratings: number[], waitMs: number) =>
  pairPlayers(
    ratings.map((rating) => ({ rating, waitingSince: 0 })),
    waitMs,
  ).map((pair) => pair.map(({ rating }) => rating));

test('the nearest ratings are paired', () => {
  expect(pairRatings([1090, 1000, 1080], 0)).toEqual([[1080, 1090]]);
});

test('the rating gap widens with the wait', () => {
  expect([pairRatings([1000, 1500], 1000), pairRatings([1000, 1500], 10_000)]).toEqual([[], [[1000, 1500]]]);
});

test('a ranking week starts on Monday at 00:00 UTC', () => {
  expect(['2027-03-07T23:59:59Z', '2027-03-08T00:00:00Z'].map((time) => getWeekStart(Date.parse(time)))).toEqual([
    '2027-03-01',
    '2027-03-08',
  ]);
});
