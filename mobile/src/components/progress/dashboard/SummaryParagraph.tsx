import type { ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';

const MAXIMUM_HEADING_LENGTH = 30;

/** A short first line above further lines is the paragraph's heading. */
export function SummaryParagraph({ text }: { text: string }): ReactElement {
  const [firstLine = '', ...otherLines] = text.trim().split('\n');
  const hasHeading = otherLines.length > 0 && firstLine.length <= MAXIMUM_HEADING_LENGTH;
  return (
    <Column gap="xs">
      {hasHeading && (
        <Text variant="eyebrow" color="primary">
          {firstLine}
        </Text>
      )}
      <Text variant="label">{hasHeading ? otherLines.join('\n') : text.trim()}</Text>
    </Column>
  );
}
