import { Column, Text, useToneStyle, type Tone } from '@rootling/ui';
import type { ReactElement } from 'react';

const AVATAR_TONES: Tone[] = ['action', 'prefix', 'root', 'suffix'];

/** A learner's initial on a colour that follows from the handle. */
export function Avatar({ handle, size = 40 }: { handle: string; size?: number }): ReactElement {
  const tone =
    AVATAR_TONES[[...handle].reduce((sum, character) => sum + character.charCodeAt(0), 0) % AVATAR_TONES.length];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[useToneStyle(tone), { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text variant={size > 40 ? 'title' : 'heading'} color={tone} maxFontSizeMultiplier={1}>
        {handle.charAt(0).toUpperCase()}
      </Text>
    </Column>
  );
}
