import type { DemoAccounts } from './accounts';
import { CURATIONS } from './content/curations';
import { ROADMAPS } from './content/roadmaps';
import { uploadDrawing } from './images/upload';
import type { Timeline } from './Timeline';

export function scheduleRoadmaps(timeline: Timeline, accounts: DemoAccounts): void {
  for (const roadmap of ROADMAPS) {
    const { author, daysAgo, title, sourceBookId } = roadmap;
    timeline.addDaysAgo(daysAgo, async () => {
      const api = accounts.getApi(author);
      const steps = roadmap.steps ?? (await api.generateRoadmap({ bookId: sourceBookId })).steps;
      await api.createRoadmap({ title, sourceBookId, steps });
    });
  }
}

export function scheduleCurations(timeline: Timeline, accounts: DemoAccounts): void {
  for (const { editor, daysAgo, coverDrawing, ...curation } of CURATIONS) {
    timeline.addDaysAgo(daysAgo, async () => {
      const api = accounts.getApi(editor);
      const coverPhotoId = coverDrawing && (await uploadDrawing(api, coverDrawing));
      await api.createCuration({ ...curation, coverPhotoId });
    });
  }
}
