import type { Goal, Language } from '@rootling/domain';
import { Button, ChoiceList, Column, IconButton, ProgressBar, Row, Screen, ScrollContent, Text } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../components/common/Logo';
import { useBackButton } from '../../hooks/useBackButton';
import { useSession } from '../../hooks/useSession';
import { useSettingChoices } from '../../hooks/useSettingChoices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudySettings, useStudyStore } from '../../hooks/useStudy';

const STEPS = ['language', 'goal', 'level'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const store = useStudyStore();
  const session = useSession();
  const { languages, goals, levels } = useSettingChoices();
  const { displayLang } = useStudySettings();
  const [stepIndex, setStepIndex] = useState(0);
  const [goal, setGoal] = useState<Goal>();
  const [level, setLevel] = useState<number>();

  const step = STEPS[stepIndex] ?? 'language';
  const title = t(`onboarding.${step}.title`);
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useBackButton(goBack);

  function goForward(): void {
    if (step !== 'level') return setStepIndex(stepIndex + 1);
    if (!session) navigation.navigate('SignIn');
    store.updateSettings({ goal, level });
  }

  const header = (
    <Row gap="md">
      {goBack ? <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} /> : <Logo size={44} />}
      <Column isFlexible>
        <ProgressBar label={t('progress.title')} value={stepIndex + 1} max={STEPS.length} />
      </Column>
      <Text variant="small" face="bold">{`${stepIndex + 1} / ${STEPS.length}`}</Text>
    </Row>
  );
  const hasChoice = { language: displayLang, goal, level }[step] !== undefined;

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} isDisabled={!hasChoice} onPress={goForward} />}
    >
      <ScrollContent key={step}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="neutral">{t(`onboarding.${step}.help`)}</Text>
        {step === 'language' && (
          <ChoiceList
            label={title}
            choices={languages}
            selectedValue={displayLang}
            onSelect={(language: Language) => store.previewLanguage(language)}
          />
        )}
        {step === 'goal' && <ChoiceList label={title} choices={goals} selectedValue={goal} onSelect={setGoal} />}
        {step === 'level' && <ChoiceList label={title} choices={levels} selectedValue={level} onSelect={setLevel} />}
      </ScrollContent>
    </Screen>
  );
}
