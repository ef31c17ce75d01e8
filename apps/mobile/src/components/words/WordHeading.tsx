import { getHeadword } from '@rootling/domain';
import { Column, IconButton, Row, sizes, Tag, Text, typeScale } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useContent } from '../../hooks/useContent';
import { useListen } from '../../hooks/useListen';

/** Page gutters, card padding and the speaker button. */
const RESERVED_WIDTH = 132;

/** An upper estimate of the width of `text` in bold Noto Sans, in multiples of the font size. */
function estimateTextWidth(text: string): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return (
    0.66 * text.length +
    0.33 * countMatches(/[mwA-Z]/g) -
    0.35 * countMatches(/[ijl]/g) -
    0.14 * countMatches(/[cfrst]/g)
  );
}

export function WordHeading({ wordId }: { wordId: string }): ReactElement {
  const { t } = useTranslation();
  const word = useContent().catalogue.getWord(wordId);
  const listen = useListen(wordId);
  const { width } = useWindowDimensions();
  const headword = word?.lemma ?? getHeadword(wordId);

  // A headword must not break across lines, and `adjustsFontSizeToFit` does nothing on the web.
  const fittingSize = (Math.min(width, sizes.contentWidth) - RESERVED_WIDTH) / estimateTextWidth(headword);
  const fontSize = Math.max(typeScale.body.fontSize, Math.min(typeScale.display.fontSize, fittingSize));

  return (
    <Row>
      <Column gap="none" isFlexible>
        <Text variant="display" role="heading" maxFontSizeMultiplier={1} style={{ fontSize }}>
          {headword}
        </Text>
        {word && (
          <Row isWrapping>
            <Text variant="small" color="neutral">{`/${word.ipa}/`}</Text>
            <Tag label={t(`partsOfSpeech.${word.pos}`)} />
          </Row>
        )}
      </Column>
      <IconButton icon="volume-high" kind="tinted" label={t('word.listen')} onPress={listen} />
    </Row>
  );
}
