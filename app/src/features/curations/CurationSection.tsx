import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../services/useApiQuery';
import { SectionHeader } from '../../ui/SectionHeader';
import { CurationCard } from './CurationCard';
import { CurationCarousel } from './CurationCarousel';
import { messages } from './messages';
import { openCuration, openCurationList } from './navigation';

const MAX_CAROUSEL_ITEMS = 8;

/** Home's section of the latest curations. It takes no space until there is one. */
export function CurationSection(): ReactElement | null {
  // Home stays mounted, so it is regaining focus that reloads a stale list.
  const options = { persist: true, enabled: useIsFocused() };
  const { data } = useApiQuery('listCurations', { limit: MAX_CAROUSEL_ITEMS }, options);
  const curations = data?.items ?? [];
  const [firstCuration] = curations;
  if (!firstCuration) return null;
  return (
    <>
      <SectionHeader
        title={messages.fromEditors}
        action={{ label: messages.seeAll, onPress: openCurationList }}
      />
      {curations.length === 1 ? (
        <CurationCard curation={firstCuration} onPress={() => openCuration(firstCuration.id)} />
      ) : (
        <CurationCarousel curations={curations} />
      )}
    </>
  );
}
