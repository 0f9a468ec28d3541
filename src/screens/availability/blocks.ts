import { i18n } from '../../i18n';
import type { ShiftTemplate } from '../../services/shiftTemplates';
import { toCalendarDate } from '../../utils/calendarDate';
import { formatTimeRange } from '../../utils/dateFormat';
import { buildRange, isSameRange, type LocalRange } from '../../utils/localRange';
import { compareCodeUnits, preventLineBreaks } from '../../utils/text';

/** A column of the availability grid. */
export interface Block {
  key: string;
  label: string;
  startTime: string;
  endTime: string;
}

/** True for a 24-hour block beside the day and night blocks that it consists of. */
function isSplitInTwo(block: Block, blocks: Block[]): boolean {
  const others = blocks.filter(other => other.startTime !== other.endTime);
  return (
    block.startTime === block.endTime &&
    others.some(
      first =>
        first.startTime === block.startTime &&
        others.some(
          second => second.startTime === first.endTime && second.endTime === block.endTime,
        ),
    )
  );
}

/** The distinct times of the templates of `stationIds`, or the whole day when there is none. */
export function listBlocks(templates: ShiftTemplate[], stationIds: string[]): Block[] {
  const blocks = templates
    .filter(({ stationId }) => stationIds.includes(stationId))
    .sort((a, b) => compareCodeUnits(a.startTime, b.startTime) || a.name.length - b.name.length)
    .map(({ name, startTime, endTime }) => ({
      key: `${startTime}-${endTime}`,
      label: `${name}, ${preventLineBreaks(formatTimeRange(startTime, endTime))}`,
      startTime,
      endTime,
    }))
    .filter((block, index, all) => all.findIndex(({ key }) => key === block.key) === index);

  if (blocks.length > 0) return blocks.filter(block => !isSplitInTwo(block, blocks));
  return [
    { key: 'day', label: i18n.t('availability.wholeDay'), startTime: '00:00', endTime: '00:00' },
  ];
}

export function matchesBlock(range: LocalRange, blocks: Block[]): boolean {
  return blocks.some(block => isSameRange(range, buildRange(toCalendarDate(range.start), block)));
}
