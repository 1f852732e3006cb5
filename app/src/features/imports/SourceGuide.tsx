import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { messages } from './messages';

/** Says how to get a file out of each app. The server recognises a file whichever is selected. */
export function SourceGuide(): ReactElement {
  const [selectedSource, setSelectedSource] = useState(messages.sources[0]);
  return (
    <Card>
      <Text variant="overline" color="muted">
        {messages.sourcesLabel}
      </Text>
      <Row wrap role="radiogroup" aria-label={messages.sourcesLabel} style={{ rowGap: 0 }}>
        {messages.sources.map((source) => (
          <Chip
            key={source.name}
            role="radio"
            label={source.name}
            selected={source === selectedSource}
            onPress={() => setSelectedSource(source)}
          />
        ))}
      </Row>
      <Text aria-live="polite">{selectedSource?.instructions}</Text>
    </Card>
  );
}
