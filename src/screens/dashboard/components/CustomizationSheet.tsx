import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { OptionRow } from '../../../components/common/OptionRow';
import { ReorderButtons } from '../../../components/common/ReorderButtons';
import { Sheet } from '../../../components/common/Sheet';
import { useSaveWidgets } from '../../../hooks/dashboard';
import type { Dashboard } from '../../../services/dashboard';
import { toggleValue } from '../../../utils/options';

export function CustomizationSheet({
  dashboard,
  onClose,
}: {
  dashboard: Dashboard;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const saveWidgets = useSaveWidgets();
  const [widgets, setWidgets] = useState(dashboard.widgets);
  const hiddenWidgets = dashboard.availableWidgets.filter(name => !widgets.includes(name));

  return (
    <Sheet
      title={t('dashboard.customize')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('common.save')}
          isBusy={saveWidgets.isPending}
          onPress={() => saveWidgets.mutate(widgets, { onSuccess: onClose })}
        />
      }
    >
      <CardList>
        {[...widgets, ...hiddenWidgets].map((name, index) => {
          const label = t(`dashboard.widgets.${name}`);
          const isShown = widgets.includes(name);
          return (
            <View key={name} style={styles.row}>
              <View style={styles.option}>
                <OptionRow
                  role="checkbox"
                  option={{ value: name, label }}
                  isSelected={isShown}
                  onPress={() => setWidgets(toggleValue(widgets, name))}
                />
              </View>
              {isShown && (
                <ReorderButtons items={widgets} index={index} name={label} onReorder={setWidgets} />
              )}
            </View>
          );
        })}
      </CardList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: { flex: 1 },
});
