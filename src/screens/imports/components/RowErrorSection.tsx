import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useFileExport } from '../../../components/media/useFileExport';
import type { Import } from '../../../services/imports';
import { joinDetails } from '../../../utils/text';

const MAX_VISIBLE_ERROR_COUNT = 20;

export function RowErrorSection({ preview: { id, errors } }: { preview: Import }): ReactNode {
  const { t } = useTranslation();
  const { exportFile, exportDialog } = useFileExport();
  if (errors.length === 0) return null;

  const isTruncated = errors.length > MAX_VISIBLE_ERROR_COUNT;
  return (
    <Section
      title={t('imports.rowErrors.title')}
      detail={
        isTruncated
          ? t('imports.rowErrors.truncated', { count: MAX_VISIBLE_ERROR_COUNT })
          : undefined
      }
    >
      <CardList>
        {errors.slice(0, MAX_VISIBLE_ERROR_COUNT).map(({ row, column, value, message }, index) => (
          <View key={index} style={styles.row}>
            <Text variant="bodyStrong">{joinDetails(t('imports.rowNumber', { row }), column)}</Text>
            {value !== '' && <Text numberOfLines={2}>{value}</Text>}
            <Text variant="secondaryMedium" color="error">
              {message}
            </Text>
          </View>
        ))}
      </CardList>
      <Button
        variant="outlined"
        icon="tray-arrow-down"
        label={t('imports.rowErrors.download')}
        onPress={() =>
          exportFile({ url: `/imports/${id}/errors`, fileName: t('imports.rowErrors.fileName') })
        }
      />
      {exportDialog}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
});
