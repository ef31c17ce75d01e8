import type { SavedWord } from '@rootling/domain';
import { ListRow, RowGroup, Sheet } from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/common/States';
import { useServices } from '../../context/ServicesContext';
import { useContent } from '../../hooks/useContent';
import { formatWordsCsv } from '../../services/study/formatWordsCsv';

interface ListMenuSheetProps {
  /** The list as filtered and sorted. */
  savedWords: SavedWord[];
  onEdit: () => void;
  onClose: () => void;
}

export function ListMenuSheet({ savedWords, onEdit, onClose }: ListMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { exportCsvFile } = useServices();
  const { catalogue, language } = useContent();
  const csvExport = useMutation({
    mutationFn: () => exportCsvFile('rootling-words.csv', formatWordsCsv(catalogue, savedWords, language)),
    onSuccess: onClose,
  });

  function startEditing(): void {
    onClose();
    onEdit();
  }

  return (
    <Sheet title={t('myWords.menu')} closeLabel={t('common.close')} onClose={onClose}>
      <ErrorBanner error={csvExport.error} />
      <RowGroup>
        <ListRow
          icon="share-outline"
          label={t('myWords.export')}
          detail={t('myWords.exportHelp', { count: savedWords.length })}
          onPress={() => csvExport.mutate()}
        />
        <ListRow icon="trash-outline" label={t('myWords.deleteWords')} onPress={startEditing} />
      </RowGroup>
    </Sheet>
  );
}
