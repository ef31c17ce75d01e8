import type { Ads } from '@rootling/mobile/interfaces';
import { Card, Text } from '@rootling/ui';

export const localAds: Ads = {
  renderBanner: () => (
    <Card kind="inset" align="center" testID="dev-stand-in:ad">
      <Text variant="small" color="neutral">
        Ad placeholder
      </Text>
    </Card>
  ),
};
