import { getHeadword, type SavedWord } from '@rootling/domain';
import { createThemedStyles, Icon, IconButton, radii, Row, spacing } from '@rootling/ui';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DueTag } from '../../components/words/StatusTags';
import { WordRow } from '../../components/words/WordRow';
import { useDeleteSavedWord } from '../../hooks/useDeleteSavedWord';
import { useStackNavigation } from '../../hooks/useStackNavigation';

const DELETE_DISTANCE = 100;
const ACTIVATION_DISTANCE = 16;

/** Swiping left deletes the word. While the list is being edited, a button does the same. */
export const SavedWordRow = memo(function SavedWordRow({
  savedWord: { wordId, note },
  isEditing,
}: {
  savedWord: SavedWord;
  isEditing: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const deleteSavedWord = useDeleteSavedWord();
  const offset = useSharedValue(0);

  const swipe = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      offset.set(withTiming(0));
      if (isCompleted && translationX <= -DELETE_DISTANCE) scheduleOnRN(deleteSavedWord, wordId);
    });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function openWord(): void {
    // With a mouse, releasing a swipe also counts as a press.
    if (offset.get() === 0) navigation.push('Word', { wordId });
  }

  return (
    <Row>
      <GestureHandlerRootView>
        <View style={styles.deleteBackground}>
          <Icon name="trash-outline" color="onAction" />
        </View>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View style={rowStyle}>
            <WordRow wordId={wordId} note={note} trailing={<DueTag wordId={wordId} />} onPress={openWord} />
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
      {isEditing && (
        <IconButton
          icon="trash-outline"
          label={t('myWords.delete', { word: getHeadword(wordId) })}
          onPress={() => deleteSavedWord(wordId)}
        />
      )}
    </Row>
  );
});

const useStyles = createThemedStyles(({ tones }) => ({
  deleteBackground: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xxl,
    borderRadius: radii.row,
    backgroundColor: tones.danger.text,
  },
}));
