import { buildFamilyTree, hasMetWord, splitIntoChunks, type FamilyBranch, type Morpheme } from '@rootling/domain';
import { Button, Card, Column, createThemedStyles, radii, Row, spacing, Text, useTheme } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';
import { TreeNode } from './TreeNode';

const COLLAPSED_BRANCH_COUNT = 6;
const COLLAPSED_DERIVED_COUNT = 1;
const FORK_WIDTH = 36;
const FORK_HEIGHT = 60;
const STROKE_WIDTH = 3;

/** One level of the trunk: a fork to the branches on either side, and a stem that grows with their height. */
function TrunkSection({ hasRightBranch, isTop }: { hasRightBranch: boolean; isTop: boolean }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const path = [
    'M18 60C18 38 14 26 0 26',
    hasRightBranch ? 'M18 60C18 38 22 26 36 26' : '',
    isTop ? '' : 'M18 0V60',
  ].join('');
  return (
    <Column gap="none" align="center" aria-hidden>
      <Svg width={FORK_WIDTH} height={FORK_HEIGHT}>
        <Path d={path} stroke={tones.root.border} strokeWidth={STROKE_WIDTH} fill="none" />
      </Svg>
      <View style={styles.stem} />
    </Column>
  );
}

export function FamilyTree({ root }: { root: Morpheme }): ReactElement {
  const { t } = useTranslation();
  const { catalogue } = useContent();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data } = useStudy();
  const isStarted = ({ word, derivedWords }: FamilyBranch): boolean =>
    [word, ...derivedWords].some(({ id }) => hasMetWord(data, id));
  const branches = buildFamilyTree(catalogue, root.id).sort(
    (first, second) => Number(isStarted(second)) - Number(isStarted(first)),
  );

  const canExpand =
    branches.length > COLLAPSED_BRANCH_COUNT ||
    branches.some((branch) => branch.derivedWords.length > COLLAPSED_DERIVED_COUNT);
  // The studied and then the easiest words grow nearest to the root, at the bottom.
  const levels = splitIntoChunks(isExpanded ? branches : branches.slice(0, COLLAPSED_BRANCH_COUNT), 2).reverse();

  function renderBranch(branch: FamilyBranch | undefined): ReactElement {
    const derivedWords = branch?.derivedWords.slice(0, isExpanded ? undefined : COLLAPSED_DERIVED_COUNT);
    return (
      <Column gap="none" isFlexible style={styles.branch}>
        {branch && <TreeNode word={branch.word} rootId={root.id} />}
        {derivedWords?.map((word) => (
          <TreeNode key={word.id} word={word} rootId={root.id} isDerived />
        ))}
      </Column>
    );
  }

  return (
    <Card gap="none" role="group" aria-label={t('morpheme.tree')} style={styles.card}>
      {canExpand && (
        <Button
          kind="text"
          isCompact
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'morpheme.collapseTree' : 'morpheme.expandTree')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {levels.map(([left, right], index) => (
        <Row key={left?.word.id} gap="none" align="stretch">
          {renderBranch(left)}
          <TrunkSection hasRightBranch={right !== undefined} isTop={index === 0} />
          {renderBranch(right)}
        </Row>
      ))}
      <View style={styles.root}>
        <Text variant="heading" color="onAction">
          {root.form}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: { paddingHorizontal: spacing.sm },
  branch: { paddingBottom: spacing.md },
  stem: { flexGrow: 1, width: STROKE_WIDTH, backgroundColor: tones.root.border },
  root: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.root.text,
  },
}));
