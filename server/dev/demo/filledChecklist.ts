import type { InspectionInput } from '../../src/modules/inspections/schemas.ts';
import type { DefaultChecklist } from '../../src/modules/inspections/targetDefinition.ts';
import { pickItem } from './demoDepartment.ts';

export interface DemoDeficiency {
  itemIndex: number;
  note: string;
  codeReference?: string;
}

/** The checklist of `category`, or else the first one. Every item passes except `deficiencies`. */
export function fillChecklist(
  checklists: DefaultChecklist[],
  category: string | null,
  deficiencies: DemoDeficiency[] = [],
): Pick<InspectionInput, 'checklistName' | 'checklist'> {
  const { name, sections } =
    checklists.find(checklist => checklist.category === category) ?? pickItem(checklists, 0);
  const checklist = sections
    .flatMap(({ title, items }) => items.map(item => ({ section: title.fr, item: item.fr })))
    .map((answer, index) => {
      const { note, codeReference } =
        deficiencies.find(({ itemIndex }) => itemIndex === index) ?? {};
      return { ...answer, ok: note === undefined, note, codeReference };
    });
  return { checklistName: name.fr, checklist };
}
