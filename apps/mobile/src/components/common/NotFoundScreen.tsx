import { Button, EmptyState, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { StackHeader } from './Headers';

/** For a link to a word or morpheme that the catalogue does not have. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <EmptyState icon="help-circle-outline" title={t('search.noResults')} message={t('search.noResultsHelp')}>
          <Button label={t('search.title')} onPress={() => navigation.replace('Search')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
