import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '../../components/common/AccountGate';
import { StackHeader, TabHeader } from '../../components/common/Headers';
import type { ScreenProps } from '../../constants/routes';
import { TutorChat } from './TutorChat';

function GatedChat({ header, wordId }: { header: ReactNode; wordId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate header={header} icon="chatbubble-ellipses-outline" message={t('tutor.signInReason')}>
      <TutorChat header={header} initialWordId={wordId} />
    </AccountGate>
  );
}

export function TutorScreen(): ReactElement {
  const { t } = useTranslation();
  return <GatedChat header={<TabHeader title={t('tutor.title')} />} />;
}

export function WordTutorScreen({ route }: ScreenProps<'WordTutor'>): ReactElement {
  const { t } = useTranslation();
  const { wordId } = route.params;
  return <GatedChat header={<StackHeader title={`${t('tutor.title')} · ${wordId}`} />} wordId={wordId} />;
}
