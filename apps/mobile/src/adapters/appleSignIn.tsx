import { radii, sizes } from '@rootling/ui';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { AppleSignIn } from '../services/interfaces';

export const appleSignIn: AppleSignIn = {
  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken } = await signInAsync({
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return identityToken ? { identityToken, nonce } : undefined;
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return undefined;
      throw error;
    }
  },

  renderButton: ({ isDark, onPress }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.pill}
      style={{ height: sizes.button }}
      onPress={onPress}
    />
  ),
};
