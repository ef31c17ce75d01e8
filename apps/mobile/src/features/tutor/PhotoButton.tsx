import { Banner, IconButton, ListRow, RowGroup, Sheet } from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/common/States';
import { useServices } from '../../context/ServicesContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function PhotoButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { photos, openSystemSettings } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const picker = useMutation({
    mutationFn: (source: 'camera' | 'library') => photos.pickPhoto(source),
    onSuccess(result) {
      if (typeof result === 'string') return;
      setIsOpen(false);
      navigation.push('Photo', result);
    },
  });

  return (
    <>
      <IconButton icon="camera" kind="filled" label={t('photo.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('photo.title')} closeLabel={t('common.close')} onClose={() => setIsOpen(false)}>
          <ErrorBanner error={picker.error} />
          {picker.data === 'denied' && (
            <Banner
              tone="warning"
              message={t('photo.cameraDenied')}
              action={openSystemSettings && { label: t('common.openSettings'), onPress: openSystemSettings }}
            />
          )}
          <RowGroup>
            <ListRow icon="camera-outline" label={t('photo.take')} onPress={() => picker.mutate('camera')} />
            <ListRow icon="images-outline" label={t('photo.pick')} onPress={() => picker.mutate('library')} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
