import { listRelatives, type Word } from '@rootling/domain';
import { Chip, Column, Row, SectionLabel } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ColoredLemma } from './ColoredLemma';

const MAX_RELATIVES = 5;

export function Relatives({ word }: { word: Word }): ReactElement | null {
  const { t } = useTranslation();
  const { catalogue } = useContent();
  const navigation = useStackNavigation();
  const relatives = listRelatives(catalogue, word, MAX_RELATIVES);
  if (relatives.length === 0) return null;
  const rootIds = catalogue.listRoots(word).map((root) => root.id);
  return (
    <Column gap="sm">
      <SectionLabel>{t('word.sameRoot')}</SectionLabel>
      <Row isWrapping>
        {relatives.map((relative) => (
          <Chip key={relative.id} onPress={() => navigation.push('Word', { wordId: relative.id })}>
            <ColoredLemma catalogue={catalogue} word={relative} markedIds={rootIds} />
          </Chip>
        ))}
      </Row>
    </Column>
  );
}
