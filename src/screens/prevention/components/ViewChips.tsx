import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/Chip';
import { ChipScroller } from '../../../components/common/ChipScroller';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import type { PreventionView } from '../../../navigation/routes/prevention';
import type { Option } from '../../../utils/options';

/** The view named in the URL, if the tab has it. */
export function usePreventionView<Name extends PreventionView>(
  views: readonly Name[],
): Name | 'all' {
  const params = useRouteParams<'Prevention'>();
  return views.find(view => view === params?.view) ?? 'all';
}

export function ViewChips({
  options,
  view,
}: {
  options: Option<PreventionView>[];
  view: PreventionView;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ChipScroller>
      <ChipGroup
        label={t('prevention.views')}
        options={options}
        selectedValues={[view]}
        onPress={value => navigation.setParams({ view: value })}
      />
    </ChipScroller>
  );
}
