import { Card, Text, type Tone } from '@rootling/ui';
import type { ReactElement } from 'react';

interface ScoreCardProps {
  title: string;
  score: string;
  detail?: string;
  tone?: Tone;
}

export function ScoreCard({ title, score, detail, tone = 'action' }: ScoreCardProps): ReactElement {
  return (
    <Card kind="study" gap="none" align="center">
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="score" color={tone} isCentered>
        {score}
      </Text>
      {detail ? (
        <Text color="neutral" isCentered>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}
