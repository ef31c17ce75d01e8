import { MAX_DAILY_NEW, MIN_DAILY_NEW } from '@rootling/domain';
import { IconButton, ListRow, Row, RowGroup, Screen, ScrollContent, Text, useToast } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { useSettingChoices } from '../../hooks/useSettingChoices';
import { useStudySettings } from '../../hooks/useStudy';
import { THEME_PREFERENCES, type Preferences } from '../../services/openServices';
import { AccountRows } from './AccountRows';
import { ChoiceRow } from './ChoiceRow';
import { ProfileCard } from './ProfileCard';
import { ReminderRows } from './ReminderRows';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { account, preferences } = useServices();
  const { store, sync } = useObservable(account.workspace);
  const { theme, reminderHour } = useObservable(preferences);
  const settings = useStudySettings();
  const { languages, goals, levels } = useSettingChoices();
  const { dailyNew } = settings;

  function updatePreferences(changes: Partial<Preferences>): void {
    preferences.update(changes).catch(() => showToast({ message: t('storage.writeFailed'), tone: 'danger' }));
  }

  const dailyNewStepper = (
    <Row>
      <IconButton
        icon="remove"
        kind="tinted"
        label={t('settings.fewer')}
        isDisabled={dailyNew <= MIN_DAILY_NEW}
        onPress={() => store.updateSettings({ dailyNew: dailyNew - 1 })}
      />
      <Text face="bold" aria-live="polite">
        {dailyNew}
      </Text>
      <IconButton
        icon="add"
        kind="tinted"
        label={t('settings.more')}
        isDisabled={dailyNew >= MAX_DAILY_NEW}
        onPress={() => store.updateSettings({ dailyNew: dailyNew + 1 })}
      />
    </Row>
  );

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollContent>
        <ProfileCard />
        <RowGroup title={t('settings.study')}>
          <ChoiceRow
            icon="flag-outline"
            label={t('settings.goal')}
            choices={goals}
            selectedValue={settings.goal}
            onSelect={(goal) => store.updateSettings({ goal })}
          />
          <ChoiceRow
            icon="speedometer-outline"
            label={t('settings.level')}
            choices={levels}
            selectedValue={settings.level}
            onSelect={(level) => store.updateSettings({ level })}
          />
          <ListRow icon="leaf-outline" label={t('settings.dailyNew')} trailing={dailyNewStepper} />
          <ReminderRows hour={reminderHour} onChange={(hour) => updatePreferences({ reminderHour: hour })} />
        </RowGroup>
        <RowGroup title={t('settings.app')}>
          <ChoiceRow
            icon="language-outline"
            label={t('settings.language')}
            choices={languages}
            selectedValue={settings.displayLang}
            onSelect={(displayLang) => store.updateSettings({ displayLang })}
          />
          <ChoiceRow
            icon="contrast-outline"
            label={t('settings.theme')}
            choices={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            selectedValue={theme}
            onSelect={(value) => updatePreferences({ theme: value })}
          />
          <ListRow icon="diamond-outline" label={t('premium.title')} onPress={() => navigation.navigate('Premium')} />
          <ListRow
            icon="shield-checkmark-outline"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        {sync && <AccountRows sync={sync} />}
      </ScrollContent>
    </Screen>
  );
}
