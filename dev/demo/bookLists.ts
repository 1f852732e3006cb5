import type { DemoAccounts } from './accounts';
import { CURATIONS } from './content/curations';
import { ROADMAPS } from './content/roadmaps';
import { uploadDrawing } from './images/upload';
import type { Timeline } from './Timeline';

export function scheduleRoadmaps(timeline: Timeline, accounts: DemoAccounts): void {
  for (const roadmap of ROADMAPS) {
    const { author, daysAgo, title, sourceBookId, companions } = roadmap;
    timeline.addDaysAgo(daysAgo, async () => {
      const api = accounts.getApi(author);
      const steps = roadmap.steps ?? (await api.generateRoadmap({ bookId: sourceBookId })).steps;
      const { id: roadmapId } = await api.createRoadmap({ title, sourceBookId, steps });
      if (!companions) return;
      await api.publishRoadmap({ roadmapId });
      for (const handle of companions) await accounts.getApi(handle).joinRoadmap({ roadmapId });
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
