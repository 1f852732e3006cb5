import type { ChallengeLength } from '@reading-habit/core/challenges/contract';
import { DAY_MS } from '@reading-habit/core/dates';
import type { SessionChange } from '@reading-habit/core/log/rows';
import { createEntryChange, createSessionChange } from './logRows';
import type { TestReader, TestServer } from './testServer';

/** Noon UTC on day `dayNumber` of a run that starts on 1 March 2027. */
export function getDayTime(dayNumber: number) {
  return Date.parse('2027-03-01T12:00Z') + (dayNumber - 1) * DAY_MS;
}

/** A counting session on each day from `firstDay` to `lastDay`, recorded on that day. */
export function createDailySessions(firstDay: number, lastDay: number) {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) =>
    createSessionChange(getDayTime(firstDay + index)),
  );
}

export async function syncSessions({ api }: TestReader, sessions: SessionChange[]) {
  const { rejected } = await api.syncLog({ cursor: 0, entries: [createEntryChange()], sessions });
  if (rejected.length > 0) throw new Error(`Rows were rejected: ${JSON.stringify(rejected)}`);
}

interface ParticipantOptions {
  length?: ChallengeLength;
  timeZone?: string;
  /** The day of the run at which the server's clock is left. */
  currentDay?: number;
  /** Days from 1 to this one get a counting session. */
  lastLoggedDay?: number;
}

/** Returns a reader who signed up, started a book and joined a challenge on day 1. */
export async function createParticipant(server: TestServer, options: ParticipantOptions = {}) {
  const { length = 30, timeZone, currentDay = 1, lastLoggedDay = 0 } = options;
  server.clock.setTime(getDayTime(1));
  const reader = await server.createReader({ timeZone });
  const { id: runId } = await reader.api.startChallengeRun({ length });
  server.clock.setTime(getDayTime(currentDay));
  await syncSessions(reader, createDailySessions(1, lastLoggedDay));
  return { ...reader, runId };
}

export async function getLatestRun({ api }: TestReader) {
  return (await api.listChallengeRuns({})).items[0];
}

export async function listRunStatuses({ api }: TestReader) {
  return (await api.listChallengeRuns({})).items.map(({ status }) => status);
}

export async function getRewards({ api }: TestReader) {
  const { points, level, badges } = await api.getAccount();
  return { points, level, badgeCodes: badges.map(({ code }) => code).sort() };
}
