import type { WordStatus } from '@rootling/domain';
import { memo, type ReactElement } from 'react';
import { StatusTag } from './StatusTags';
import { WordRow } from './WordRow';

interface StatusWordRowProps {
  wordId: string;
  status: WordStatus;
  markedId?: string;
}

/** A row of a long list. It is memoised because a virtualised list renders all its rows again for each new batch. */
export const StatusWordRow = memo(function StatusWordRow({ status, ...props }: StatusWordRowProps): ReactElement {
  return <WordRow {...props} trailing={status !== 'unmet' && <StatusTag status={status} />} />;
});
