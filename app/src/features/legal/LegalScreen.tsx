import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { messages } from './messages';
import { OperatorContact } from './OperatorContact';

export function LegalScreen({ documentName }: { documentName: 'rules' | 'privacy' }): ReactElement {
  const { title, introduction, sections } = messages[documentName];
  return (
    <Screen hideTitle title={title}>
      <Text variant="display" headingLevel={1}>
        {title}
      </Text>
      <Column gap="xl">
        <Text variant="prose">{introduction}</Text>
        {sections.map(({ heading, text }) => (
          <Column key={heading} gap="xs">
            <Text variant="heading" headingLevel={2}>
              {heading}
            </Text>
            <Text>{text}</Text>
          </Column>
        ))}
        <Card>
          <Text variant="heading" headingLevel={2}>
            {messages.contact}
          </Text>
          <OperatorContact />
        </Card>
      </Column>
    </Screen>
  );
}
