import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_CONTENT_TYPE } from '../../pdf/document.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { findAssets } from '../assets/service.ts';
import { canReadAllPpe } from '../ppe/permissions.ts';
import { findPpeItems } from '../ppe/service.ts';
import { PPE_TYPE_NAMES } from '../ppe/typeNames.ts';
import { selectAssetMatches, selectPpeMatches } from './queries.ts';
import type { Label, SheetQuery } from './schemas.ts';
import { buildSheetDocument, LABELS_PER_SHEET } from './sheetDocument.ts';

const MAX_LABEL_COUNT = 50 * LABELS_PER_SHEET;
const FILE_NAMES = { fr: 'etiquettes.pdf', en: 'labels.pdf' };

function getRecordPath(targetType: Label['targetType'], id: string): string {
  return targetType === 'asset' ? `/assets/${id}` : `/ppe/${id}`;
}

/** Several records can share a serial or lot number. */
export async function findLabels({ db, actor }: MemberContext, code: string): Promise<Label[]> {
  const assets = await selectAssetMatches(db, code);
  const items = await selectPpeMatches(db, code, canReadAllPpe(actor) ? undefined : actor.id);
  const matches: Omit<Label, 'path'>[] = [
    ...assets.map(asset => ({ ...asset, targetType: 'asset' as const })),
    ...items.map(item => ({
      ...item,
      targetType: 'ppe' as const,
      name: PPE_TYPE_NAMES[item.type][actor.language],
    })),
  ];
  return matches.map(match => ({ ...match, path: getRecordPath(match.targetType, match.id) }));
}

async function findPrintableRecords(
  context: MemberContext,
  { targetType, id, stationId, memberId }: SheetQuery,
): Promise<Pick<Label, 'id' | 'name' | 'serial'>[]> {
  if (targetType === 'asset') return findAssets(context, { stationId, ids: id ? [id] : undefined });
  const items = await findPpeItems(context, { id, stationId, memberId });
  return items
    .filter(({ status }) => status !== 'retired')
    .map(item => ({ ...item, name: PPE_TYPE_NAMES[item.type][context.actor.language] }));
}

export async function createLabelSheet(
  context: MemberContext,
  query: SheetQuery,
): Promise<FileResponse> {
  const records = await findPrintableRecords(context, query);
  if (records.length === 0) {
    throw new ApiError(
      409,
      'no_labels',
      `No active record of targetType ${query.targetType} matches`,
    );
  }
  if (records.length > MAX_LABEL_COUNT) {
    const detail = `${records.length} labels exceed the maximum of ${MAX_LABEL_COUNT}`;
    throw new ApiError(409, 'too_many_labels', detail, { maximum: MAX_LABEL_COUNT });
  }
  const labels = records.map(({ id, name, serial }) => ({
    url: new URL(getRecordPath(query.targetType, id), context.services.publicUrl).href,
    name,
    serial,
  }));
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: FILE_NAMES[context.actor.language],
    createContent: () =>
      renderPdf(buildSheetDocument(labels, context.department.name, query.skippedCount)),
  };
}
