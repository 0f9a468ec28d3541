import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { RADIUS } from '../../../constants/dimensions';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { Scanner, ScannerViewProps } from '../../../platform/scanner';

type ViewfinderProps = Omit<ScannerViewProps, 'isTorchOn'> & { scanner: Scanner };

export function Viewfinder({ scanner: { ScannerView }, ...viewProps }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <View style={[styles.preview, { backgroundColor: colors.backdrop }]}>
        {isFocused && <ScannerView {...viewProps} isTorchOn={isTorchOn} />}
        <View style={[styles.frame, { borderColor: colors.onPrimary }]} />
        <View style={styles.torch}>
          <IconButton
            isOutlined
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'labels.scan.turnTorchOff' : 'labels.scan.turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Text variant="secondary" style={styles.hint}>
        {t('labels.scan.cameraHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  frame: {
    width: 220,
    height: 170,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', right: 10, bottom: 10 },
  hint: { textAlign: 'center' },
});
