import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { ColorName } from '../../../constants/colors';
import { TOUCH_TARGET } from '../../../constants/dimensions';
import { useAppNavigation } from '../../../navigation/hooks';

interface FooterRowProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress(): void;
}

export function FooterRow({
  label,
  icon,
  color = 'onSurfaceVariant',
  onPress,
}: FooterRowProps): ReactNode {
  return (
    <Touchable style={styles.footerRow} onPress={onPress}>
      <Text variant="secondaryMedium" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

export function OpenSetRow({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <FooterRow
      label={t('ppe.set.open')}
      icon="chevron-right"
      color="onSurface"
      onPress={() => navigation.navigate('PpeSet', { memberId })}
    />
  );
}

const styles = StyleSheet.create({
  footerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flex: 1 },
});
