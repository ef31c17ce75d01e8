import { getLiteralSense, getWordStatus, type Word } from '@rootling/domain';
import { createThemedStyles, spacing, Text, Tile } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColoredLemma } from '../../components/words/ColoredLemma';
import { STATUS_TONES } from '../../components/words/StatusTags';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudy } from '../../hooks/useStudy';

/** The most letters that fit half of a small phone's width at the usual size. */
const MAX_REGULAR_LEMMA_LENGTH = 13;

export function TreeNode({
  word,
  rootId,
  isDerived,
}: {
  word: Word;
  rootId: string;
  isDerived?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { catalogue, language } = useContent();
  const navigation = useStackNavigation();
  const styles = useStyles();
  const status = getWordStatus(useStudy().data, word.id);
  const tone = STATUS_TONES[status];
  return (
    <>
      {isDerived && <View style={styles.connector} />}
      <Tile tone={tone} style={!tone && styles.unmet} onPress={() => navigation.push('Word', { wordId: word.id })}>
        <Text variant={word.lemma.length > MAX_REGULAR_LEMMA_LENGTH ? 'caption' : 'small'} isCentered>
          <ColoredLemma catalogue={catalogue} word={word} markedIds={[rootId]} />
        </Text>
        {!isDerived && (
          <Text variant="caption" color="neutral" isCentered>
            {getLiteralSense(catalogue, word, language)}
          </Text>
        )}
        {tone && (
          <Text variant="caption" face="bold" color={tone} isCentered>
            {t(`statuses.${status}`)}
          </Text>
        )}
      </Tile>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  connector: { alignSelf: 'center', width: 2, height: spacing.sm, backgroundColor: tones.root.border },
  unmet: { borderStyle: 'dashed', borderColor: colors.outline },
}));
