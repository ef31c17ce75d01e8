import { Button, Card, Column, IconButton, Row, Tag, Text, useIsNarrow } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { useSession } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { HandleSheet } from './HandleSheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const isNarrow = useIsNarrow();
  const [isEditing, setIsEditing] = useState(false);

  if (!session || session.isExpired) {
    return (
      <Card>
        <Column gap="xs">
          <Text variant="heading" role="heading">
            {session?.profile.handle ?? t('profile.guest')}
          </Text>
          <Text variant="small" color="neutral">
            {t(session ? 'errors.unauthorized' : 'profile.guestHelp')}
          </Text>
        </Column>
        <Button label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      </Card>
    );
  }

  const { handle, rating, premium, followingCount, followerCount } = session.profile;
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <Avatar handle={handle} size={56} />}
        <Column gap="none" isFlexible>
          <Text variant="heading" role="heading">
            {handle}
          </Text>
          <Row isWrapping>
            <Text variant="small" color="neutral">
              {t('profile.rating', { rating })}
            </Text>
            {premium && <Tag label={t('premium.title')} tone="prefix" />}
          </Row>
        </Column>
        <IconButton icon="pencil" kind="tinted" label={t('profile.editHandle')} onPress={() => setIsEditing(true)} />
      </Row>
      <Row isWrapping>
        <Button
          kind="secondary"
          isCompact
          isFlexible
          label={`${t('people.following')} ${followingCount}`}
          onPress={() => navigation.navigate('People', { list: 'following' })}
        />
        <Button
          kind="secondary"
          isCompact
          isFlexible
          label={`${t('people.followers')} ${followerCount}`}
          onPress={() => navigation.navigate('People', { list: 'followers' })}
        />
      </Row>
      {isEditing && <HandleSheet currentHandle={handle} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
