import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFileExport } from '../../../components/media/useFileExport';
import { LANGUAGE_OPTIONS } from '../../../constants/languages';
import type { Building } from '../../../services/buildings';
import { buildPdfFileName } from '../pdfFileName';

/** Offers both languages, since the owner's may differ from the member's. */
export function NoticeCard({ building }: { building: Building }): ReactNode {
  const { t } = useTranslation();
  const { exportFile, exportDialog } = useFileExport();
  const title = t('prevention.buildings.notice');

  function exportNotice(language: string): void {
    exportFile({
      url: `/buildings/${building.id}/notice`,
      params: { language },
      fileName: buildPdfFileName(title, building.address),
    });
  }

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{t('prevention.buildings.noticeHint')}</Text>
      </View>
      <Row>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <Button
            key={value}
            variant="outlined"
            icon="file-pdf-box"
            label={label}
            accessibilityLabel={`${title}, ${label}`}
            onPress={() => exportNotice(value)}
          />
        ))}
      </Row>
      {exportDialog}
    </Card>
  );
}
