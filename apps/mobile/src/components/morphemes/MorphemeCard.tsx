import { formatMorpheme, hyphenateForm, isOwnRoot, localizeText, type Morpheme } from '@rootling/domain';
import { Card, Row, SectionLabel, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../hooks/useContent';

export function MorphemeCard({ morpheme }: { morpheme: Morpheme }): ReactElement {
  const { t } = useTranslation();
  const { catalogue, language } = useContent();
  const { kind, originLang, source, variants, note } = morpheme;
  const meaning = (isOwnRoot(morpheme) && catalogue.getWord(morpheme.id)?.definition) || morpheme.meaning;
  return (
    <Card tone={kind} gap="xs">
      <SectionLabel color={kind}>{`${t(`kinds.${kind}`)} · ${t(`origins.${originLang}`)}`}</SectionLabel>
      <Row align="baseline" gap="md" isWrapping style={{ rowGap: 0 }}>
        <Text variant="display" color={kind} role="heading">
          {formatMorpheme(morpheme)}
        </Text>
        <Text variant="lead" color={kind}>
          {localizeText(meaning, language)}
        </Text>
      </Row>
      <Text variant="small" color={kind}>
        {t('morpheme.source', { source })}
      </Text>
      {variants.length > 0 && (
        <Text variant="small" color={kind}>
          {t('morpheme.variants', { variants: variants.map((variant) => hyphenateForm(variant, kind)).join(', ') })}
        </Text>
      )}
      {note && <Text variant="small">{localizeText(note, language)}</Text>}
    </Card>
  );
}
