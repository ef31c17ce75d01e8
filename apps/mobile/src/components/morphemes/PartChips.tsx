import { getShortMeaning, hyphenateForm, type Word } from '@rootling/domain';
import { MOTION_DURATION_MS, Row, SectionLabel, Text, Tile } from '@rootling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';

/** Each chip starts up in the headword and slides down and apart into its position. */
function getSplitStyle(progress: Animated.Value, index: number): Animated.WithAnimatedObject<ViewStyle> {
  const interpolateOffset = (start: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, 0] });
  return {
    opacity: progress,
    transform: [{ translateX: interpolateOffset(-48 * index) }, { translateY: interpolateOffset(-40) }],
  };
}

export function PartChips({ word }: { word: Word }): ReactElement {
  const { t } = useTranslation();
  const { catalogue, language } = useContent();
  const navigation = useStackNavigation();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: MOTION_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [progress]);

  return (
    <Row align="stretch" isWrapping>
      {word.segments.map(({ text, morphemeId }, index) => {
        const morpheme = morphemeId ? catalogue.getMorpheme(morphemeId) : undefined;
        if (!morpheme) return null;
        const { id, kind, originLang } = morpheme;
        const meaning = getShortMeaning(morpheme, language);
        return (
          <Animated.View
            key={`${word.id} ${index}`}
            style={[styles.chip, !isMotionReduced && getSplitStyle(progress, index)]}
          >
            <Tile tone={kind} style={styles.chip} onPress={() => navigation.push('Morpheme', { morphemeId: id })}>
              <SectionLabel color={kind} face="regular">
                {t(`kinds.${kind}`)}
              </SectionLabel>
              <Text variant="heading" color={kind}>
                {hyphenateForm(text, kind)}
              </Text>
              {meaning !== hyphenateForm(text, kind) && (
                <Text variant="small" color={kind} isCentered>
                  {meaning}
                </Text>
              )}
              <Text variant="caption" face="italic" color={kind}>
                {t(`origins.${originLang}`)}
              </Text>
            </Tile>
          </Animated.View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: 68, maxWidth: '100%' },
});
