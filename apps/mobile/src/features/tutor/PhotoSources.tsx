import { Banner, ListRow, RowGroup } from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/common/States';
import { useServices } from '../../context/ServicesContext';
import type { Photo } from '../../services/interfaces';

/** Shown inline: on iOS, a sheet that closes together with the system's picker can stay stuck on screen. */
export function PhotoSources({ onPick }: { onPick: (photo: Photo) => void }): ReactElement {
  const { t } = useTranslation();
  const { photos, openSystemSettings } = useServices();
  const picker = useMutation({
    mutationFn: (source: 'camera' | 'library') => photos.pickPhoto(source),
    onSuccess: (result) => typeof result !== 'string' && onPick(result),
  });
  return (
    <>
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
    </>
  );
}
