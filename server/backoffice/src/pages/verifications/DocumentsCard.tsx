import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { PhotoViewer } from '../../components/PhotoViewer';
import { Segments } from '../../components/Segments';

/** Requests only the selected document, so that the audit log records what the agent saw. */
export function DocumentsCard({
  documents,
}: Pick<Schemas['VerificationCase'], 'documents'>): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const photoId = documents[selectedIndex]?.photoId;

  // The ID comes first, so a certificate's index is its number.
  const getLabel = (index: number): string =>
    documents[index]?.kind === 'id'
      ? t('verification.id')
      : t('verification.certificate', { number: index });

  return (
    <Card
      title={t('verification.documents')}
      accessory={<small>{t('verification.viewsAreLogged')}</small>}
    >
      {documents.length > 1 && (
        <Segments<number>
          label={t('verification.documents')}
          options={[...documents.keys()]}
          value={selectedIndex}
          renderOption={getLabel}
          onChange={setSelectedIndex}
        />
      )}
      {photoId ? (
        <PhotoViewer key={photoId} photoId={photoId} label={getLabel(selectedIndex)} />
      ) : (
        <p className="secondary-text">{t('verification.noDocuments')}</p>
      )}
    </Card>
  );
}
