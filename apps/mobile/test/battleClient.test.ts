import { REPLACED_CLOSE_CODE } from '@rootling/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BattleClient } from '../src/services/battle/BattleClient';
import { BATTLE_ID, FIRST_ROUND_SCRIPT, OPPONENT, ScriptedBattleSocket } from './support/ScriptedBattleSocket';
import { TestDevice } from './support/TestDevice';

const device = new TestDevice();
let socket: ScriptedBattleSocket;
let client: BattleClient;

beforeEach(() => {
  vi.useFakeTimers();
  socket = new ScriptedBattleSocket();
  client = new BattleClient({ ...device, ...socket });
  client.setSession('token');
  socket.emitMessages({ type: 'ready', battleId: null });
});
afterEach(() => vi.useRealTimers());

test("a round ends by the time left, whatever the server's clock says", () => {
  socket.emitMessages(...FIRST_ROUND_SCRIPT);

  expect(client.state.get().activity.round.endsAt).toBe(device.time + 10_000);
});

test('a withdrawn challenge disappears', () => {
  socket.emitMessages({ type: 'challenged', challenger: OPPONENT }, { type: 'challengeWithdrawn', uid: OPPONENT.uid });

  expect(client.state.get().challengers).toEqual([]);
});

test('a silent socket is pinged, then replaced', () => {
  vi.advanceTimersByTime(9000);

  expect(socket).toMatchObject({ sentMessages: [{ type: 'ping' }], openCount: 2 });
});

test('after reconnecting to a match that has ended, the client asks for its result', () => {
  socket.emitMessages(...FIRST_ROUND_SCRIPT);
  socket.emitClose();
  vi.advanceTimersByTime(1000);

  socket.emitMessages({ type: 'ready', battleId: null });

  expect(socket.sentMessages).toEqual([{ type: 'getResult', battleId: BATTLE_ID }]);
});

test('a client replaced by another device does not reconnect by itself', () => {
  socket.emitClose(REPLACED_CLOSE_CODE);
  vi.advanceTimersByTime(60_000);

  expect([socket.openCount, client.state.get().connection]).toEqual([1, 'replaced']);
});

test('a match left while disconnected is left again on reconnecting', () => {
  socket.emitMessages(...FIRST_ROUND_SCRIPT);
  socket.emitClose();
  client.leaveMatch();
  vi.advanceTimersByTime(1000);

  socket.emitMessages({ type: 'ready', battleId: BATTLE_ID });

  expect(socket.sentMessages).toEqual([{ type: 'leave' }]);
});
