import type { Grade } from '@rootling/domain';
import { Card, createThemedStyles, Icon, radii, shadows, spacing, Tag, Text, Touchable } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { WordBody } from '../../components/words/WordBody';
import { WordHeading } from '../../components/words/WordHeading';

const SWIPE_DISTANCE = 100;
const ACTIVATION_DISTANCE = 16;

interface ReviewDeckProps {
  wordId: string;
  isRevealed: boolean;
  /** Cards under this one. */
  remainingCount: number;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

/** Once revealed, the top card swipes left for Again and right for Good. */
export function ReviewDeck({ wordId, isRevealed, remainingCount, onReveal, onGrade }: ReviewDeckProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);

  const swipe = Gesture.Pan()
    .enabled(isRevealed)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      const isGraded = isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE;
      offset.set(isGraded ? 0 : withSpring(0));
      if (isGraded) scheduleOnRN(onGrade, translationX > 0 ? 'good' : 'again');
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 40}deg` }],
  }));
  const goodHintStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, offset.get() / SWIPE_DISTANCE) }));
  const againHintStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, -offset.get() / SWIPE_DISTANCE) }));

  return (
    <GestureHandlerRootView style={styles.deck}>
      {remainingCount > 1 && <View style={[styles.lowerCard, styles.thirdCard]} />}
      {remainingCount > 0 && <View style={[styles.lowerCard, styles.secondCard]} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={cardStyle}>
          <Card kind="study">
            <WordHeading wordId={wordId} />
            {isRevealed ? (
              <WordBody wordId={wordId} />
            ) : (
              <Touchable onPress={onReveal} style={styles.prompt}>
                <Icon name="eye-outline" size={32} color="neutral" />
                <Text color="neutral" isCentered>
                  {t('review.prompt')}
                </Text>
              </Touchable>
            )}
          </Card>
          <Animated.View aria-hidden style={[styles.hint, styles.goodHint, goodHintStyle]}>
            <Tag label={t('grades.good')} />
          </Animated.View>
          <Animated.View aria-hidden style={[styles.hint, styles.againHint, againHintStyle]}>
            <Tag label={t('grades.again')} tone="danger" />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  deck: { marginTop: spacing.sm, paddingBottom: 28 },
  lowerCard: {
    position: 'absolute',
    height: 80,
    borderRadius: radii.studyCard,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  secondCard: { left: 16, right: 16, bottom: 14 },
  thirdCard: { left: 32, right: 32, bottom: 0 },
  prompt: { height: 200, alignItems: 'center', gap: spacing.sm },
  hint: { position: 'absolute', top: -spacing.sm, pointerEvents: 'none' },
  goodHint: { left: spacing.xl },
  againHint: { right: spacing.xl },
}));
