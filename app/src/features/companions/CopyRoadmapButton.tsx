import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../services/useApiMutation';
import { Button, type ButtonProps } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { useRequireReader } from '../auth/useRequireReader';
import { showCreateError } from '../roadmaps/errorToasts';
import { useCacheRoadmap } from '../roadmaps/queries';
import { messages } from './messages';

interface CopyRoadmapButtonProps extends Pick<ButtonProps, 'variant'> {
  roadmapId: string;
  onCopied: (copyId: string) => void;
}

export function CopyRoadmapButton({
  roadmapId,
  variant,
  onCopied,
}: CopyRoadmapButtonProps): ReactElement {
  const requireReader = useRequireReader();
  const cacheRoadmap = useCacheRoadmap();
  const [idempotencyKey, setIdempotencyKey] = useState(() => createUuid());
  const mutation = useApiMutation('copyRoadmap', {
    onSuccess(copy) {
      // With the same key, another press would overwrite the edits made to this copy.
      setIdempotencyKey(createUuid());
      cacheRoadmap(copy);
      showToast(messages.copy.done);
      onCopied(copy.id);
    },
    onError: showCreateError,
  });
  return (
    <Button
      variant={variant}
      icon={Copy}
      label={messages.copy.action}
      loading={mutation.isPending}
      onPress={() => requireReader(() => mutation.mutate({ roadmapId, idempotencyKey }))}
    />
  );
}
