import { isImportActive } from '@reading-habit/core/imports/rules';
import FileUp from 'lucide-react-native/icons/file-up';
import Library from 'lucide-react-native/icons/library';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useIsOnline, useReader } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { List } from '../../ui/List';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SignInPrompt } from '../auth/SignInPrompt';
import { DateOrderSheet } from './DateOrderSheet';
import { messages } from './messages';
import { PastImportCard } from './PastImportCard';
import { SourceGuide } from './SourceGuide';
import { useImportUpload, type ImportUpload } from './useImportUpload';
import { usePollWhileActive } from './usePollWhileActive';

export function ImportScreen(): ReactElement {
  const reader = useReader();
  if (reader) return <ReaderImportScreen />;
  return (
    <Screen title={messages.title}>
      <SignInPrompt icon={FileUp} title={messages.heading} message={messages.guestMessage} />
    </Screen>
  );
}

function ReaderImportScreen(): ReactElement {
  const upload = useImportUpload();
  const imports = useApiList('listImports', {});
  usePollWhileActive('listImports', imports.items.some(isImportActive));

  return (
    <Screen title={messages.title} scroll={false} footer={<UploadControls upload={upload} />}>
      <List
        {...imports}
        getKey={(summary) => summary.id}
        renderItem={(summary) => <PastImportCard summary={summary} />}
        header={
          <Column gap="md">
            <Text variant="display" headingLevel={2}>
              {messages.heading}
            </Text>
            <Text color="muted">{messages.introduction}</Text>
            <SourceGuide />
            {imports.items.length > 0 && <SectionHeader title={messages.pastImports} />}
          </Column>
        }
        offlineMessage={messages.offline}
        empty={{
          icon: Library,
          title: messages.noImportsTitle,
          message: messages.noImportsMessage,
        }}
      />
      {upload.ambiguousDate && (
        <DateOrderSheet
          date={upload.ambiguousDate}
          onChoose={upload.resend}
          onClose={upload.cancel}
        />
      )}
    </Screen>
  );
}

function UploadControls({ upload }: { upload: ImportUpload }): ReactElement {
  const isOnline = useIsOnline();
  const { progress, errorMessage, chooseFile } = upload;
  return (
    <Column gap="sm">
      {errorMessage && <Banner tone="danger" icon={TriangleAlert} message={errorMessage} />}
      {progress && (
        <>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {messages.uploading(progress.fileName)}
          </Text>
          <ProgressBar percent={progress.percent} label={messages.uploading(progress.fileName)} />
        </>
      )}
      <Button
        icon={FileUp}
        label={messages.chooseFile}
        loading={progress !== null}
        disabled={!isOnline}
        onPress={chooseFile}
      />
    </Column>
  );
}
