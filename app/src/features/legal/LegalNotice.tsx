import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

/** Shown on sign-in, where it is also a suspended reader's way to the operator's contact. */
export function LegalNotice(): ReactElement {
  return (
    <Column>
      <Text variant="caption" color="muted" align="center">
        {messages.signInNotice}
      </Text>
      <Row wrap justify="center">
        <Button variant="text" label={messages.rules.title} onPress={() => router.push('/rules')} />
        <Button
          variant="text"
          label={messages.privacy.title}
          onPress={() => router.push('/privacy')}
        />
      </Row>
    </Column>
  );
}
