import { getShortMeaning, type BuildQuestion, type Morpheme, type Segment } from '@rootling/domain';
import { Button, createThemedStyles, radii, Row, sizes, Text, Tile } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContent } from '../../hooks/useContent';
import { QuestionFrame, type QuestionFrameOptions } from './QuestionFrame';

interface BuildQuestionViewProps {
  frame: QuestionFrameOptions;
  question: BuildQuestion;
  onSubmit: (text: string) => void;
}

export function BuildQuestionView({ frame, question, onSubmit }: BuildQuestionViewProps): ReactElement {
  const { t } = useTranslation();
  const { catalogue, language } = useContent();
  const styles = useStyles();
  const [placedTiles, setPlacedTiles] = useState<Segment[]>([]);

  const isAnswered = frame.answer !== undefined;
  const isComplete = placedTiles.length === question.slotCount;
  const slots = Array.from({ length: question.slotCount }, (_slot, index) => placedTiles[index]);
  const getMorpheme = (tile: Segment): Morpheme | undefined =>
    tile.morphemeId ? catalogue.getMorpheme(tile.morphemeId) : undefined;
  const placedMeanings = placedTiles
    .flatMap((tile) => getMorpheme(tile) ?? [])
    .map((morpheme) => getShortMeaning(morpheme, language));

  function renderTile(tile: Segment, index: number, location: 'slot' | 'pool'): ReactElement {
    const tone = getMorpheme(tile)?.kind ?? 'neutral';
    const isInPool = location === 'pool';
    const isUsed = isInPool && placedTiles.includes(tile);
    return (
      <Tile
        key={index}
        tone={tone}
        disabled={isAnswered || isUsed || (isInPool && isComplete)}
        onPress={() =>
          setPlacedTiles(isInPool ? [...placedTiles, tile] : placedTiles.filter((other) => other !== tile))
        }
        style={[styles.tile, isInPool && styles.poolTile, isUsed && styles.usedTile]}
      >
        <Text variant="heading" color={tone}>
          {tile.text}
        </Text>
      </Tile>
    );
  }

  const prompt = (
    <>
      <Text variant="lead">{question.clue}</Text>
      <Row role="group" aria-label={t('quiz.yourAnswer')} isWrapping>
        {slots.map((tile, index) =>
          tile ? renderTile(tile, index, 'slot') : <View key={index} style={[styles.tile, styles.emptySlot]} />,
        )}
      </Row>
      <Text variant="small" color="neutral" isCentered>
        {placedTiles.length === 0 ? t('quiz.buildHelp') : [...placedMeanings, ...(isComplete ? [] : ['…'])].join(' + ')}
      </Text>
    </>
  );
  const checkButton = (
    <Button
      label={t('quiz.check')}
      isDisabled={!isComplete}
      onPress={() => onSubmit(placedTiles.map((tile) => tile.text).join(''))}
    />
  );

  return (
    <QuestionFrame {...frame} question={question} prompt={prompt} actions={checkButton}>
      {!isAnswered && (
        <Row role="group" aria-label={t('search.parts')} isWrapping>
          {question.tiles.map((tile, index) => renderTile(tile, index, 'pool'))}
        </Row>
      )}
    </QuestionFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flexGrow: 1, minWidth: 64, minHeight: sizes.button },
  poolTile: { minWidth: '30%' },
  usedTile: { opacity: 0.25 },
  emptySlot: { borderWidth: 1, borderStyle: 'dashed', borderRadius: radii.row, borderColor: colors.outline },
}));
