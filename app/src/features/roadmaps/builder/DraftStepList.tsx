import type { Step, TrackedStep } from '@reading-habit/core/roadmaps/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable, {
  type SortableGridProps,
  type SortableGridRenderItemInfo,
} from 'react-native-sortables';
import { playSelectionHaptic } from '../../../device/haptics';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { layout, spacing } from '../../../ui/tokens';
import { openBook } from '../../books/navigation';
import { useRoadmapForecast } from '../../pace/useRoadmapForecast';
import { messages } from '../messages';
import { useTrackedSteps } from '../progress';
import { StepCard } from '../StepCard';
import { StepRail, StepRailItem } from '../StepRail';

/** A handle has no other gesture to tell a drag from, so even a quick movement starts one. */
const DRAG_FAIL_OFFSET = 200;

interface DraftStepListProps {
  steps: Step[];
  /** Scrolls when a step is dragged to its edge. */
  scrollableRef: SortableGridProps<Step>['scrollableRef'];
  onMove: (fromIndex: number, toIndex: number) => void;
  onOpenMenu: (step: Step) => void;
}

export const DraftStepList = observer(function DraftStepList({
  steps,
  scrollableRef,
  onMove,
  onOpenMenu,
}: DraftStepListProps): ReactElement {
  const trackedSteps = useTrackedSteps(steps);
  const { arrivalTextByBookId } = useRoadmapForecast(steps);

  function renderStep({
    item: step,
    index,
  }: SortableGridRenderItemInfo<TrackedStep>): ReactElement {
    return (
      <StepRailItem step={step} index={index}>
        <StepCard
          step={step}
          status={step.status === 'planned' ? undefined : step.status}
          detail={arrivalTextByBookId.get(step.bookId)}
          onPress={() => openBook(step.bookId)}
          trailing={
            <View>
              <IconButton
                icon={Ellipsis}
                size={20}
                color="muted"
                label={messages.builder.options(step.book.title)}
                aria-haspopup="dialog"
                onPress={() => onOpenMenu(step)}
              />
              <Sortable.Handle>
                <View testID="drag-handle" style={styles.handle}>
                  <Icon icon={GripVertical} color="muted" />
                </View>
              </Sortable.Handle>
            </View>
          }
        />
      </StepRailItem>
    );
  }

  return (
    <StepRail>
      <Sortable.Grid
        data={trackedSteps}
        keyExtractor={({ bookId }) => bookId}
        renderItem={renderStep}
        rowGap={spacing.md}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={DRAG_FAIL_OFFSET}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={0.7}
        scrollableRef={scrollableRef}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      />
    </StepRail>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
