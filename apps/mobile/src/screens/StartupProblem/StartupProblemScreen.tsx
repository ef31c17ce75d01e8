import { Button, EmptyState, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StartupProblem } from '../../hooks/useStartup';

export function StartupProblemScreen({
  problem,
  onRestart,
}: {
  problem: StartupProblem;
  onRestart: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOpenElsewhere = problem === 'openElsewhere';
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={isOpenElsewhere ? 'browsers-outline' : 'alert-circle-outline'}
          title={t(`startup.${problem}.title`)}
          message={t(`startup.${problem}.message`)}
        >
          <Button label={t(isOpenElsewhere ? 'startup.takeOver' : 'common.retry')} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
