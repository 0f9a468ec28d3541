import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { EmptyState } from '../../../components/EmptyState';
import type { CameraAccess, Scanner } from '../../../platform/scanner';
import { Viewfinder } from './Viewfinder';

export function CameraPanel({
  scanner,
  onCode,
}: {
  scanner: Scanner;
  onCode(code: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const [access, setAccess] = useState<CameraAccess | 'requesting'>('requesting');
  useEffect(() => {
    if (access !== 'requesting') return;
    scanner.requestCameraAccess().then(setAccess, () => setAccess('unavailable'));
  }, [scanner, access]);

  switch (access) {
    case 'requesting':
      return <Notice tone="neutral" icon="camera-outline" message={t('labels.scan.starting')} />;
    case 'granted':
      return (
        <Viewfinder scanner={scanner} onCode={onCode} onError={() => setAccess('unavailable')} />
      );
    case 'unavailable':
      return (
        <Notice tone="neutral" icon="camera-off-outline" message={t('labels.scan.unavailable')} />
      );
    case 'denied':
      return (
        <EmptyState
          icon="camera-off-outline"
          title={t('labels.scan.deniedTitle')}
          message={t('labels.scan.deniedMessage')}
          action={{
            label: t('labels.scan.openSettings'),
            onPress: () => void Linking.openSettings(),
          }}
          secondaryAction={{ label: t('common.retry'), onPress: () => setAccess('requesting') }}
        />
      );
  }
}
