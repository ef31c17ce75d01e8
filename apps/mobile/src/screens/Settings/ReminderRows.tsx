import { HOUR_MS } from '@rootling/domain';
import { Banner, Column, ListRow, spacing } from '@rootling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useFormat } from '../../hooks/useFormat';
import { ChoiceRow } from './ChoiceRow';

const OFF = -1;
const REMINDER_HOURS = Array.from({ length: 19 }, (_value, index) => 5 + index);

export function ReminderRows({
  hour,
  onChange,
}: {
  hour: number | null;
  onChange: (hour: number | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { reminders, openSystemSettings } = useServices();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => void reminders?.hasPermission().then(setHasPermission), [reminders]);
  useForegroundEffect(() => void reminders?.hasPermission().then(setHasPermission));

  if (!reminders)
    return (
      <ListRow icon="notifications-off-outline" label={t('reminder.setting')} detail={t('reminder.unsupported')} />
    );

  async function selectHour(value: number): Promise<void> {
    if (value !== OFF) setHasPermission((await reminders?.requestPermission()) ?? false);
    onChange(value === OFF ? null : value);
  }

  const choices = [
    { value: OFF, label: t('reminder.off') },
    ...REMINDER_HOURS.map((value) => ({ value, label: formatTime(value * HOUR_MS, { timeZone: 'UTC' }) })),
  ];
  return (
    <>
      <ChoiceRow
        icon="notifications-outline"
        label={t('reminder.setting')}
        choices={choices}
        selectedValue={hour ?? OFF}
        onSelect={(value) => void selectHour(value)}
      />
      {hour !== null && !hasPermission && (
        <Column style={{ paddingBottom: spacing.lg }}>
          <Banner
            tone="warning"
            message={t('reminder.denied')}
            action={openSystemSettings && { label: t('common.openSettings'), onPress: openSystemSettings }}
          />
        </Column>
      )}
    </>
  );
}
