import { router, useLocalSearchParams } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ReaderGate } from '../auth/ReaderGate';
import { AddPrivateBookButton } from '../privateBooks/AddPrivateBookButton';
import { RoadmapList } from '../roadmaps/RoadmapList';
import { StatisticsSection } from '../statistics/StatisticsSection';
import { BookLog } from './BookLog';
import { messages } from './messages';

const SECTIONS = ['books', 'roadmaps', 'statistics'] as const;
const SECTION_OPTIONS = SECTIONS.map((value) => ({ value, label: messages.sections[value] }));

/** The Log tab. Its section is part of the address, as in `/log?section=roadmaps`. */
export function LogScreen(): ReactElement {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'books';
  return (
    <Screen
      header="tab"
      title={messages.title}
      scroll={false}
      actions={<AddPrivateBookButton iconOnly />}
    >
      <ReaderGate icon={Library} title={messages.guestTitle} message={messages.guestMessage}>
        {({ logStore, logPreferenceStore }) => (
          <>
            <SegmentedControl
              label={messages.sections.label}
              options={SECTION_OPTIONS}
              value={section}
              onChange={(value) => router.setParams({ section: value })}
            />
            {section === 'books' && (
              <BookLog logStore={logStore} preferenceStore={logPreferenceStore} />
            )}
            {section === 'roadmaps' && <RoadmapList />}
            {section === 'statistics' && <StatisticsSection logStore={logStore} />}
          </>
        )}
      </ReaderGate>
    </Screen>
  );
}
