import { normalizeHandle } from '@rootling/domain';
import type { UserPage } from '@rootling/domain/contracts';
import { Button, ChipGroup, EmptyState, ListContent, Screen, useToast } from '@rootling/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { SearchField } from '../../components/common/SearchField';
import { ErrorState, LoadingState } from '../../components/common/States';
import { UserRow } from '../../components/common/UserRow';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { USER_LISTS_QUERY_KEY, useUserList } from '../../hooks/useUserList';

function PersonRow({ user: { uid, handle, rating, isFollowed } }: { user: UserPage['users'][number] }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { account } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const toggle = useMutation({
    mutationFn: () => account.callEndpoint(isFollowed ? 'unfollowUser' : 'followUser', { uid }),
    onSuccess: () =>
      Promise.all([queryClient.invalidateQueries({ queryKey: USER_LISTS_QUERY_KEY }), account.refreshAccount()]),
    onError: (error) => showToast({ message: formatError(error), tone: 'danger' }),
  });
  const button = (
    <Button
      isCompact
      kind={isFollowed ? 'secondary' : 'primary'}
      label={t(isFollowed ? 'people.unfollow' : 'people.follow')}
      isLoading={toggle.isPending}
      onPress={() => toggle.mutate()}
    />
  );
  return <UserRow handle={handle} detail={t('profile.rating', { rating })} trailing={button} />;
}

export function PeopleScreen({ route }: ScreenProps<'People'>): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState(route.params.list);
  const [text, setText] = useState('');
  const handle = useDebouncedValue(normalizeHandle(text));
  const users = useUserList(list, handle);

  function renderEmptyState(): ReactElement {
    if (users.isPending) return <LoadingState />;
    if (users.isError) return <ErrorState error={users.error} onRetry={() => void users.refetch()} />;
    return (
      <EmptyState
        icon="people-outline"
        title={t(handle ? 'search.noResults' : `people.empty.${list}`)}
        message={t('people.help')}
      />
    );
  }

  const header = (
    <>
      <StackHeader title={t('people.title')} />
      <SearchField label={t('people.search')} maxLength={40} value={text} onChangeText={setText} />
      {!handle && (
        <ChipGroup
          label={t('people.title')}
          values={['following', 'followers'] as const}
          selectedValue={list}
          getLabel={(value) => t(`people.${value}`)}
          onSelect={setList}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <ListContent
        data={users.data ?? []}
        keyExtractor={({ uid }) => uid}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={() => loadNextPage(users)}
        renderItem={({ item }) => <PersonRow user={item} />}
      />
    </Screen>
  );
}
