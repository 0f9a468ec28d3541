import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { MAX_FILE_BYTES } from '../../constants/media';
import { useAppTheme } from '../../hooks/useAppTheme';
import { getPlatform } from '../../platform';
import type { FileSource } from '../../platform/media';
import { enqueueUpload } from '../../services/media/uploads';
import { Icon, type IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

type PickerFailure = 'denied' | 'unavailable' | 'tooLarge' | 'failed';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-multiple-outline',
  documents: 'file-document-outline',
};

interface FileSourceSheetProps {
  title: string;
  maxCount: number;
  acceptsPdf?: boolean;
  footer?: ReactNode;
  /** Receives the media keys, once the files are stored and their uploads are queued. */
  onAdd(keys: string[]): void;
  onClose(): void;
}

async function pickAndEnqueue(
  source: FileSource,
  maxCount: number,
): Promise<string[] | PickerFailure> {
  const files = await getPlatform().pickFiles(source, maxCount);
  if (!Array.isArray(files)) return files;
  if (files.some(file => file.byteCount > MAX_FILE_BYTES)) return 'tooLarge';
  return Promise.all(files.map(enqueueUpload));
}

/** Stays open under the system picker, which iOS cannot present from a closing modal. */
export function FileSourceSheet({
  maxCount,
  acceptsPdf = false,
  onAdd,
  ...sheetProps
}: FileSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [activeSource, setActiveSource] = useState<FileSource>();
  const [failure, setFailure] = useState<PickerFailure>();
  const isOffered = { camera: getPlatform().hasCamera, library: true, documents: acceptsPdf };
  const sources = (['camera', 'library', 'documents'] as const).filter(source => isOffered[source]);
  const settingsAction = {
    label: t('media.picker.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  async function addFiles(source: FileSource): Promise<void> {
    setFailure(undefined);
    setActiveSource(source);
    const result = await pickAndEnqueue(source, maxCount).catch(() => 'failed' as const);
    setActiveSource(undefined);
    if (!Array.isArray(result)) return setFailure(result);
    if (result.length === 0) return;
    sheetProps.onClose();
    onAdd(result);
  }

  return (
    <Sheet {...sheetProps}>
      <Row>
        {sources.map(source => (
          <Touchable
            key={source}
            aria-label={t(`media.picker.sources.${source}`)}
            disabled={activeSource !== undefined}
            style={[
              styles.source,
              { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
            onPress={() => void addFiles(source)}
          >
            {activeSource === source ? (
              <ActivityIndicator aria-hidden color={colors.onSurface} style={styles.spinner} />
            ) : (
              <Icon name={SOURCE_ICONS[source]} size={32} color="primaryText" />
            )}
            <Text variant="secondaryStrong" style={styles.label}>
              {t(`media.picker.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {failure && (
        <Notice
          tone="warning"
          message={t(`media.picker.failures.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  source: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 20,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  spinner: { height: 32 },
  label: { textAlign: 'center' },
});
