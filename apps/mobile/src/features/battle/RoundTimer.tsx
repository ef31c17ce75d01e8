import { ROUND_DURATION_MS } from '@rootling/domain';
import { Column, Icon, ProgressBar, Row, Text } from '@rootling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';

const REDRAW_INTERVAL_MS = 100;
const URGENT_TIME_MS = 3000;

export function RoundTimer({ endsAt, isRunning }: { endsAt: number; isRunning: boolean }): ReactElement {
  const { t } = useTranslation();
  const { getMoment } = useServices();
  const [now, setNow] = useState(() => getMoment().at);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(getMoment().at), REDRAW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getMoment, isRunning]);

  const timeLeftMs = Math.max(0, endsAt - now);
  const tone = timeLeftMs < URGENT_TIME_MS ? 'danger' : 'root';
  return (
    <Row>
      <Icon name="timer-outline" size={18} color={tone} />
      <Column isFlexible>
        <ProgressBar label={t('battle.timeLeft')} value={timeLeftMs} max={ROUND_DURATION_MS} tone={tone} />
      </Column>
      <Text variant="small" face="bold" color={tone}>
        {String(Math.ceil(timeLeftMs / 1000)).padStart(2, '0')}
      </Text>
    </Row>
  );
}
