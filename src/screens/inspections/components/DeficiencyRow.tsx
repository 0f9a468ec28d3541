import { useState, type ReactNode } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { PhotoThumbnail } from '../../../components/media/PhotoThumbnail';
import { SEVERITY_TONES } from '../../../constants/inspections';
import type { Deficiency } from '../../../services/deficiencies';
import { describeDeficiencyProgress, getDeficiencyTitle } from '../inspectionText';
import { DeficiencyBadge } from './DeficiencyBadge';
import { DeficiencyFormSheet } from './DeficiencyFormSheet';
import { DeficiencyLinks } from './DeficiencyLinks';
import { DeficiencySummary } from './DeficiencySummary';

interface DeficiencyRowProps {
  deficiency: Deficiency;
  canResolve: boolean;
  showsTarget?: boolean;
}

export function DeficiencyRow({
  deficiency,
  canResolve,
  showsTarget,
}: DeficiencyRowProps): ReactNode {
  // A virtualized list reuses this row for other deficiencies, so the state names the open one.
  const [openId, setOpenId] = useState<string>();
  const { id, status, severity, description, targetName } = deficiency;
  const [photoKey] = deficiency.photoKeys;
  const openTone = deficiency.overdue ? 'error' : SEVERITY_TONES[severity];
  const title = getDeficiencyTitle(deficiency);
  const subtitleLines = [showsTarget && title, description, describeDeficiencyProgress(deficiency)];
  const closeSheet = (): void => setOpenId(undefined);

  return (
    <>
      <ListRow
        leading={
          photoKey ? (
            <PhotoThumbnail photoKey={photoKey} size={40} />
          ) : (
            <IconTile icon="alert-outline" tone={status === 'open' ? openTone : 'neutral'} />
          )
        }
        title={showsTarget ? targetName : title}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        hasLongText
        trailing={<DeficiencyBadge deficiency={deficiency} />}
        onPress={() => setOpenId(id)}
      />
      {openId === id && canResolve && (
        <DeficiencyFormSheet
          deficiency={deficiency}
          showsTarget={showsTarget}
          onClose={closeSheet}
        />
      )}
      {openId === id && !canResolve && (
        <Sheet title={title} onClose={closeSheet}>
          <DeficiencySummary deficiency={deficiency} />
          <DeficiencyLinks deficiency={deficiency} showsTarget={showsTarget} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
