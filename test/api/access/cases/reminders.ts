import type { TestReader } from '../../../support/testServer';
import type { AccessCases } from '../accessCase';

const SCHEDULE = { time: '21:00', weekdays: [1, 3] };

async function createReminder(owner: TestReader) {
  const { id } = await owner.api.createReminder(SCHEDULE);
  return { reminderId: id };
}

export const reminderCases: AccessCases = {
  listReminders: { expectedStatus: 200 },
  createReminder: { createInput: () => SCHEDULE, expectedStatus: 201 },
  updateReminder: {
    createInput: async (owner) => ({ ...(await createReminder(owner)), enabled: false }),
    expectedStatus: 404,
  },
  deleteReminder: { createInput: createReminder, expectedStatus: 404 },
};
