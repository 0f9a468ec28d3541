import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { MemberContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_CONTENT_TYPE } from '../../pdf/document.ts';
import { buildFramedDocument } from '../../pdf/pageFrame.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { formatDate } from '../../time/formatting.ts';
import { getToday } from '../../time/today.ts';
import type { Deficiency } from '../inspections/deficiencySchemas.ts';
import { listDeficiencies } from '../inspections/deficiencyService.ts';
import { getMediaDirectory } from '../media/service.ts';
import { getMember } from '../members/service.ts';
import { buildNoticeContent, type NoticeItem } from './noticeContent.ts';
import { NOTICE_MESSAGES } from './noticeMessages.ts';
import { getBuilding } from './service.ts';

const MAX_ITEM_COUNT = 1000;

/** Adds the deficiency's first photo, unless it has none or its upload is still pending. */
async function loadNoticeItem(context: MemberContext, deficiency: Deficiency): Promise<NoticeItem> {
  const [photoKey] = deficiency.photoKeys;
  if (!photoKey) return deficiency;
  const storagePath = `${getMediaDirectory(context, photoKey)}/thumbnail`;
  const thumbnail = await context.services.mediaStorage.openFile(storagePath);
  if (!thumbnail) return deficiency;
  const jpeg = await sharp(await buffer(thumbnail))
    .jpeg()
    .toBuffer();
  return { ...deficiency, photoDataUrl: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}

/** The PDF notice that lists a building's open deficiencies for its owner. */
export async function createNotice(
  context: MemberContext,
  buildingId: string,
  language: Language,
): Promise<FileResponse> {
  const building = await getBuilding(context, buildingId);
  const author = await getMember(context, context.actor.id);
  const { items: deficiencies } = await listDeficiencies(context, {
    targetId: buildingId,
    status: 'open',
    limit: MAX_ITEM_COUNT,
  });
  if (deficiencies.length === 0) {
    throw new ApiError(409, 'no_open_deficiency', `Building ${buildingId} has no open deficiency`);
  }

  const { title } = NOTICE_MESSAGES[language];
  const today = getToday(context);
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${title} ${today}.pdf`,
    createContent: async () => {
      const items = await Promise.all(deficiencies.map(item => loadNoticeItem(context, item)));
      const content = buildNoticeContent({ building, items, author, language });
      const subtitle = formatDate(today, language);
      return renderPdf(buildFramedDocument(context, { language, title, subtitle, content }));
    },
  };
}
