import type { ReactElement } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS = {
  action: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'action', icon = TONE_ICONS[tone], action }: BannerProps): ReactElement {
  return (
    <Card kind="inset" tone={tone} gap="sm" role={tone === 'action' ? 'status' : 'alert'} aria-live="polite">
      <Row>
        <Icon name={icon} color={tone} />
        <Text variant="small">{message}</Text>
      </Row>
      {action && <Button kind="secondary" isCompact {...action} />}
    </Card>
  );
}
